import { View } from 'react-native';

import { CostHistogram } from '@/components/results/CostHistogram';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatNumber, formatRoundedMoney, formatShortMoney, joinDetails } from '@/lib/format';

const UNIFORM_REASONS = {
	oop_max_reached: 'You’ve reached your out-of-pocket maximum, so your plan pays in full.',
	copay: 'That’s your copay, a flat fee whatever the provider’s price.',
};

/** The range of the member's cost over all matches, or one sentence when it is the same at all. */
export function CostOverview({ summary }) {
	return summary.costSummary.uniformReason ? (
		<UniformCost summary={summary} />
	) : (
		<CostRange summary={summary} />
	);
}

function UniformCost({ summary: { costSummary, service } }) {
	const cost = formatShortMoney(costSummary.typicalCost);
	const reasons = { ...UNIFORM_REASONS, preventive: service.preventiveCondition };
	const title =
		costSummary.providerCount === 1
			? `You pay ${cost} at the one provider with a price.`
			: `You pay ${cost} at every provider with a price.`;

	return (
		<Banner
			tone={costSummary.uniformReason === 'other' ? 'info' : 'success'}
			icon="pricetag"
			title={title}
			message={reasons[costSummary.uniformReason]}
		/>
	);
}

function CostRange({ summary: { costSummary, totalCount } }) {
	const { lowestCost, typicalCost, highestCost, saving, bins } = costSummary;
	const [lowest, typical, highest] = [lowestCost, typicalCost, highestCost].map(formatRoundedMoney);
	const caption = joinDetails(`${formatNumber(totalCount)} in network`, `typical ${typical}`);

	return (
		<Card className="gap-1.5">
			<SavingHeadline saving={saving} />
			<View accessible aria-label={`From ${lowest} to ${highest}. ${caption}`} className="gap-1.5">
				<CostHistogram bins={bins} />
				<View className="flex-row items-center justify-between gap-2">
					<Text className="font-semibold text-sm">{lowest}</Text>
					<Text variant="note" className="shrink text-center narrow:text-xs">
						{caption}
					</Text>
					<Text className="font-semibold text-sm">{highest}</Text>
				</View>
			</View>
		</Card>
	);
}

function SavingHeadline({ saving }) {
	if (Number(saving) < 1) {
		return <Text variant="rowTitle">What you’d pay nearby</Text>;
	}
	return (
		<Text variant="rowTitle">
			Save{' '}
			<Text variant="span" className="text-success">
				{formatRoundedMoney(saving)}
			</Text>{' '}
			on the typical cost
		</Text>
	);
}
