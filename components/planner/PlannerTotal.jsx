import { AlternativeCosts } from '@/components/estimates/AlternativeCosts';
import { CheckBenefitsButton } from '@/components/estimates/CheckBenefitsButton';
import { LeadingAmount } from '@/components/estimates/LeadingAmount';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { SegmentedBar } from '@/components/ui/segmented-bar';
import { StaleBadge } from '@/components/ui/stale-badge';
import { Text } from '@/components/ui/text';
import { formatCount, formatMoney } from '@/lib/format';

/** The total of a PlannerEstimate. When no item could be estimated, there is none. */
export function PlannerTotal({ estimate, isStale }) {
	const { items, excludedItemCount, yourCost, planPays } = estimate;
	const includedItemCount = items.length - excludedItemCount;
	const segments = [
		{ value: yourCost, color: 'chart-copay' },
		{ value: planPays, color: 'track' },
	];

	return (
		<>
			{includedItemCount > 0 && (
				<Card className="gap-2">
					<LeadingAmount
						label={`Your estimated total for ${formatCount(includedItemCount, 'service')}`}
						amount={yourCost}
					/>
					<SegmentedBar segments={segments} />
					<Text variant="note">
						Your plan pays {formatMoney(planPays)}. Your deductible is counted once across
						everything here.
					</Text>
					<AlternativeCosts estimate={estimate} />
					{isStale && <StaleBadge />}
				</Card>
			)}
			{excludedItemCount > 0 && <ExclusionBanner estimate={estimate} />}
		</>
	);
}

function ExclusionBanner({ estimate }) {
	const needsFigure = estimate.items.some(({ status }) => status === 'missing_figure');

	return (
		<Banner
			icon="alert-circle"
			title={`${formatCount(estimate.excludedItemCount, 'service')} not counted.`}
			message="Your real total may be higher."
			action={needsFigure && <CheckBenefitsButton />}
			className="flex-col items-stretch"
		/>
	);
}
