import { View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { MapIllustration } from '@/components/brand/MapIllustration';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { OVERLAY_SHADOW } from '@/constants/shadows';
import { ESTIMATE_DISCLAIMER } from '@/lib/estimates/estimateText';

/** The image of an estimate. It receives only the result of selectShareFields. */
export function ShareCard({ fields }) {
	const [cost, ...alternativeCosts] = fields.costs;

	return (
		<View className="bg-plan">
			<View className="p-5">
				<View className="mb-6 flex-row items-center gap-2">
					<Logo size={28} />
					<Text className="font-bold text-xl text-primary-foreground">Forecost</Text>
				</View>
				<Text className="text-md text-chart-coinsurance">My estimated cost</Text>
				<Text variant="amount" className="text-primary-foreground narrow:text-3xl">
					{cost}
				</Text>
				{alternativeCosts.length > 0 && (
					<Text className="text-primary-foreground">or {alternativeCosts.join(' or ')}</Text>
				)}
				<Text className="font-semibold text-xl text-primary-foreground">{fields.serviceLabel}</Text>
				{fields.condition ? (
					<Text className="mt-1 text-md text-chart-coinsurance">{fields.condition}</Text>
				) : null}
			</View>
			<View className="items-center gap-3 p-5">
				<MapIllustration />
				<Icon name="location" size={40} color="link" />
				<View
					className="self-stretch rounded-xl border border-border bg-background px-4 py-3"
					style={OVERLAY_SHADOW}
				>
					<Text variant="rowTitle">{fields.providerName}</Text>
					<Text variant="note">{fields.address}</Text>
					{fields.phone ? <Text variant="note">{fields.phone}</Text> : null}
				</View>
			</View>
			<Text className="px-5 py-3 text-sm text-chart-coinsurance">{ESTIMATE_DISCLAIMER}</Text>
		</View>
	);
}
