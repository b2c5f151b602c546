import { Pressable } from 'react-native';

import { EstimateConditions } from '@/components/estimates/EstimateConditions';
import { EstimateFootnote } from '@/components/estimates/EstimateFootnote';
import { FigureList } from '@/components/estimates/FigureList';
import { LeadingAmount } from '@/components/estimates/LeadingAmount';
import { MissingFigureBanner } from '@/components/estimates/MissingFigureBanner';
import { PriceLevelBadge } from '@/components/providers/PriceLevelBadge';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SegmentedBar } from '@/components/ui/segmented-bar';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { getCostSegments } from '@/lib/estimates/estimateLines';
import { describeMissingPrice, ESTIMATE_UNAVAILABLE } from '@/lib/estimates/estimateText';
import { isCapped, listCostFigures } from '@/lib/estimates/providerCost';
import { joinDetails } from '@/lib/format';

/** The summary of a ProviderCost. The breakdown is offered only while `isLive`. */
export function CostCard({ cost, priceLevel, isLive, onOpenBreakdown }) {
	const { service, quote, estimate } = cost;

	if (!quote) {
		return <UnpricedCard service={service} />;
	}
	return (
		<Card className="gap-2">
			<LeadingAmount
				label={joinDetails(estimate ? 'Your estimated cost' : 'Average price', service.shortLabel)}
				amount={estimate ? estimate.yourCost : quote.averagePrice}
				badge={<PriceLevelBadge priceLevel={priceLevel} />}
			/>
			{estimate ? (
				<>
					<SegmentedBar segments={getCostSegments(estimate)} />
					<EstimateConditions service={service} estimate={estimate} />
					{isCapped(estimate) && (
						<Banner
							tone="success"
							icon="shield-checkmark"
							message="Capped by your out-of-pocket max."
						/>
					)}
					<FigureList figures={listCostFigures(cost)} />
				</>
			) : (
				<MissingFigureBanner
					missingFigure={quote.missingFigure}
					benefitCategory={quote.benefitCategory}
				/>
			)}
			<Separator />
			{isLive && <BreakdownLink onPress={onOpenBreakdown} />}
			<EstimateFootnote asOf={cost.asOf} isStale={cost.isStale || !isLive} />
		</Card>
	);
}

function UnpricedCard({ service }) {
	return (
		<Card className="gap-1">
			<Text variant="note">{service.label}</Text>
			<Text variant="heading">{ESTIMATE_UNAVAILABLE}</Text>
			<Text variant="muted">{describeMissingPrice(service)}</Text>
		</Card>
	);
}

function BreakdownLink({ onPress }) {
	return (
		<Pressable
			role="button"
			hitSlop={12}
			onPress={onPress}
			className="flex-row items-center justify-between active:opacity-50"
		>
			<Text className="shrink font-medium text-link">How we got this number</Text>
			<Icon name="chevron-forward" size={18} />
		</Pressable>
	);
}
