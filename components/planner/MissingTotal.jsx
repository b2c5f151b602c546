import { CostSkeleton } from '@/components/estimates/CostSkeleton';
import { UnavailableBanner } from '@/components/status/UnavailableBanner';
import { SkeletonGroup } from '@/components/ui/skeleton';

/** Replaces the total while no estimate matches the items. */
export function MissingTotal({ isLoading, onRetry }) {
	if (isLoading) {
		return (
			<SkeletonGroup label="Loading your total">
				<CostSkeleton rowCount={2} className="h-[148px] justify-between gap-0" />
			</SkeletonGroup>
		);
	}
	return (
		<UnavailableBanner message="Your list is saved, but we can’t total it now." onRetry={onRetry} />
	);
}
