import { View } from 'react-native';

import { PriceLevelBadge } from '@/components/providers/PriceLevelBadge';
import { Rating } from '@/components/providers/Rating';
import { Card } from '@/components/ui/card';
import { SelectionMark } from '@/components/ui/radio-row';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';
import {
	describeAlternative,
	describeAlternativeConditions,
	ESTIMATE_UNAVAILABLE,
	getCostHeadline,
} from '@/lib/estimates/estimateText';
import { formatDistance, formatMoney } from '@/lib/format';
import { describeProvider } from '@/lib/providers/providerText';

/** One ProviderRow. It is a checkbox when `isChecked` is given, and a button otherwise. */
export function ProviderCard({ row, hasCost, isChecked, onPress }) {
	const isLargeText = useIsLargeText();
	const isCheckbox = isChecked !== undefined;
	const lineClassName = cn('items-start gap-x-3 gap-y-1', !isLargeText && 'flex-row');

	return (
		<Card
			testID="provider-card"
			role={isCheckbox ? 'checkbox' : 'button'}
			aria-checked={isChecked}
			className={cn(
				'gap-1.5 border-2 px-3.5 py-3',
				isChecked ? 'border-link' : 'border-transparent',
			)}
			onPress={onPress}
		>
			<View className={lineClassName}>
				<View className="shrink grow gap-0.5">
					<View className="flex-row items-center gap-1.5">
						{isCheckbox && <SelectionMark isSelected={isChecked} />}
						<Text variant="rowTitle" className="shrink">
							{row.name}
						</Text>
					</View>
					<Text variant="note">{describeProvider(row)}</Text>
					<Rating
						rating={row.rating}
						reviewCount={row.reviewCount}
						detail={formatDistance(row.distanceMiles, row.isPositionApproximate)}
					/>
				</View>
				{hasCost && <Cost row={row} isRightAligned={!isLargeText} />}
			</View>
			<View className={lineClassName}>
				<Text variant="note" className="shrink grow py-0.5">
					{row.street}, {row.city}
				</Text>
				<PriceLevelBadge priceLevel={row.priceLevel} />
			</View>
			{row.estimate?.alternatives.map((alternative) => (
				<View key={alternative.condition} className="border-t border-border pt-2">
					<Text className="text-sm">{describeAlternative(alternative)}</Text>
					<Text variant="note">
						{formatMoney(row.estimate.yourCost)}{' '}
						{describeAlternativeConditions(alternative).assumed}
					</Text>
				</View>
			))}
		</Card>
	);
}

function Cost({ row, isRightAligned }) {
	const headline = getCostHeadline(row);

	if (!headline) {
		return (
			<Text variant="note" className={isRightAligned && 'w-24 text-right'}>
				{ESTIMATE_UNAVAILABLE}
			</Text>
		);
	}
	const isUncovered = row.estimate?.isCovered === false;

	return (
		<View className={cn(isRightAligned && 'items-end')}>
			<Text variant="note" className={isUncovered && 'font-semibold text-warning'}>
				{headline.label}
			</Text>
			<Text
				className={cn(
					'font-bold text-2xl narrow:text-xl',
					!row.estimate && 'text-muted-foreground',
				)}
			>
				{headline.amount}
			</Text>
		</View>
	);
}
