import { View } from 'react-native';

import { EstimateConditions } from '@/components/estimates/EstimateConditions';
import { LeadingAmount } from '@/components/estimates/LeadingAmount';
import { Card } from '@/components/ui/card';
import { SegmentedBar } from '@/components/ui/segmented-bar';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemeColors } from '@/hooks/useThemeColors';
import { cn } from '@/lib/cn';
import {
	describeMemberLines,
	describePlanLine,
	getCostSegments,
} from '@/lib/estimates/estimateLines';
import { formatMoney } from '@/lib/format';
import { useLink } from '@/stores/link';

/** The member's cost beside the price, then the lines that add up to each. */
export function CostLines({ service, quote, estimate }) {
	const link = useLink();
	const price = formatMoney(quote.averagePrice);

	return (
		<>
			<View className="flex-row flex-wrap items-end justify-between gap-x-3">
				<LeadingAmount label="Your estimated cost" amount={estimate.yourCost} />
				<View accessible aria-label={`Average price: ${price}`} className="ml-auto items-end pb-1">
					<Text variant="note">Average price</Text>
					<Text className="font-bold text-xl">{price}</Text>
				</View>
			</View>
			<SegmentedBar segments={getCostSegments(estimate)} className="h-3.5" />
			<EstimateConditions service={service} estimate={estimate} />
			<Card className="gap-2.5">
				{describeMemberLines(quote, estimate).map((line, index) => (
					<CostLine key={index} {...line} />
				))}
				<Separator />
				<CostLine {...describePlanLine(estimate, link?.insurerName)} />
			</Card>
		</>
	);
}

function CostLine({ title, explanation, amount, color }) {
	const colors = useThemeColors();
	const isLargeText = useIsLargeText();

	return (
		<View
			accessible
			aria-label={`${title}: ${formatMoney(amount)}. ${explanation}`}
			className="flex-row gap-2.5"
		>
			<View
				className="mt-1.5 h-2.5 w-2.5 rounded-[3px]"
				style={{ backgroundColor: colors[color] }}
			/>
			<View className="flex-1">
				<View className={cn(!isLargeText && 'flex-row justify-between gap-2')}>
					<Text variant="strong" className="shrink narrow:text-md">
						{title}
					</Text>
					<Text variant="strong" className="narrow:text-md">
						{formatMoney(amount)}
					</Text>
				</View>
				<Text variant="note">{explanation}</Text>
			</View>
		</View>
	);
}
