import { View } from 'react-native';

import { PriceLevelBadge } from '@/components/providers/PriceLevelBadge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { ESTIMATE_UNAVAILABLE, getCostHeadline } from '@/lib/estimates/estimateText';
import { describeProvider } from '@/lib/providers/providerText';

/** The head of one column of Compare. */
export function ComparedProvider({ row, hasCost, isCompact, isLowestCost, onPress }) {
	const headline = getCostHeadline(row);

	return (
		<Card
			testID="compared-provider"
			accessibilityHint={isLowestCost ? 'Your lowest cost' : undefined}
			className={cn(
				'flex-1 justify-between gap-2 border-2 px-2 py-2.5 narrow:px-1.5',
				isLowestCost ? 'border-success' : 'border-transparent',
			)}
			onPress={onPress}
		>
			<Text className="font-semibold text-md narrow:text-sm">{row.name}</Text>
			{headline ? (
				<View className="items-start">
					<Text variant="note" className="text-xs narrow:text-[11px]">
						{headline.label}
					</Text>
					<Text variant="amount" className="text-xl tracking-[-0.5px] narrow:text-base">
						{headline.amount}
					</Text>
					<PriceLevelBadge
						priceLevel={row.priceLevel}
						isCompact={isCompact}
						className="mt-1.5 px-1.5"
					/>
				</View>
			) : (
				<Text variant="note">{hasCost ? ESTIMATE_UNAVAILABLE : describeProvider(row)}</Text>
			)}
		</Card>
	);
}
