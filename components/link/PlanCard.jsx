import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { describeMemberId, maskMemberId } from '@/lib/link/memberId';

function CardText({ className, ...props }) {
	return <Text className={cn('text-primary-foreground', className)} {...props} />;
}

function CardField({ label, value, className }) {
	return (
		<View accessible className={className}>
			<CardText variant="note">{label}</CardText>
			<CardText variant="rowTitle">{value}</CardText>
		</View>
	);
}

/** The linked plan, drawn as an insurance card. */
export function PlanCard({ link }) {
	return (
		<View className="min-h-[196px] justify-between gap-5 rounded-2xl bg-plan p-5">
			<View className="flex-row gap-3">
				<View className="flex-1 gap-2">
					<CardText>{link.insurerName}</CardText>
					<CardText className="font-bold text-2xl">{link.planName}</CardText>
				</View>
				<Icon name="shield-checkmark" size={24} color="primary-foreground" />
			</View>
			<View className="flex-row flex-wrap gap-3">
				{link.memberIdLast4 ? (
					<CardField label="Member ID" value={maskMemberId(link.memberIdLast4)} />
				) : null}
				<CardField label="Plan year" value={link.planYear} className="grow items-end" />
			</View>
		</View>
	);
}

/** The linked plan in two lines. */
export function CompactPlanCard({ link }) {
	return (
		<View accessible className="flex-row items-center gap-3 rounded-xl bg-plan p-4">
			<View className="flex-1">
				<CardText variant="rowTitle">{link.planName}</CardText>
				<View className="flex-row flex-wrap gap-x-3">
					{link.memberIdLast4 ? <CardText variant="note">{describeMemberId(link)}</CardText> : null}
					<CardText variant="note">Plan year {link.planYear}</CardText>
				</View>
			</View>
			<Icon name="shield-checkmark" size={26} color="primary-foreground" />
		</View>
	);
}
