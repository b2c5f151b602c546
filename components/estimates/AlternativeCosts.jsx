import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';
import { describeAlternativeConditions } from '@/lib/estimates/estimateText';
import { formatMoney } from '@/lib/format';

/** Shows both amounts, each with its condition, for every alternative of `estimate`. */
export function AlternativeCosts({ estimate }) {
	return estimate.alternatives.map((alternative) => (
		<CostPair
			key={alternative.condition}
			assumedCost={estimate.yourCost}
			alternative={alternative}
		/>
	));
}

function CostPair({ assumedCost, alternative }) {
	const isLargeText = useIsLargeText();
	const conditions = describeAlternativeConditions(alternative);
	const columns = [
		{ cost: assumedCost, condition: conditions.assumed },
		{ cost: alternative.yourCost, condition: conditions.alternative },
	];

	return (
		<View className="gap-2 rounded-xl bg-accent px-3.5 py-3">
			<View className={cn('gap-3', !isLargeText && 'flex-row')}>
				{columns.map(({ cost, condition }) => (
					<View
						key={condition}
						accessible
						aria-label={`${formatMoney(cost)} ${condition}`}
						className={cn(!isLargeText && 'flex-1')}
					>
						<Text className="font-bold text-xl text-link">{formatMoney(cost)}</Text>
						<Text className="font-medium text-sm">{condition}</Text>
					</View>
				))}
			</View>
			<Text variant="note">{conditions.explanation}</Text>
		</View>
	);
}
