import { AlternativeCosts } from '@/components/estimates/AlternativeCosts';
import { Banner } from '@/components/ui/banner';

/** What an estimate depends on, shown wherever its amount leads. */
export function EstimateConditions({ service, estimate }) {
	if (!estimate.isCovered) {
		return <Banner icon="alert-circle" title="Your plan doesn’t cover this." />;
	}
	return (
		<>
			{service.preventiveCondition ? (
				<Banner tone="success" icon="heart" message={service.preventiveCondition} />
			) : null}
			<AlternativeCosts estimate={estimate} />
		</>
	);
}
