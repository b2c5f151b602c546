import { AlternativeCosts } from '@/components/estimates/AlternativeCosts';
import { PreventiveBanner } from '@/components/estimates/PreventiveBanner';
import { Banner } from '@/components/ui/banner';

/** What an estimate depends on, shown wherever its amount leads. */
export function EstimateConditions({ service, estimate }) {
	if (!estimate.isCovered) {
		return <Banner icon="alert-circle" title="Your plan doesn’t cover this." />;
	}
	return (
		<>
			<PreventiveBanner service={service} />
			<AlternativeCosts estimate={estimate} />
		</>
	);
}
