import { MeterSkeleton } from '@/components/benefits/AccumulatorMeter';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListSkeleton, SkeletonGroup } from '@/components/ui/skeleton';

/** Says why there are no benefits to show. `query` is the result of `useBenefits`. */
export function BenefitsPlaceholder({ query: { error, refetch } }) {
	if (error?.code === 'link_expired') {
		return (
			<EmptyState
				icon="shield-outline"
				title="Relink to see your benefits"
				message="Your insurer asks you to sign in again from time to time."
				isCompact
			/>
		);
	}
	if (error) {
		return <ErrorState error={error} subject="your benefits" onRetry={refetch} />;
	}
	return (
		<>
			<SkeletonGroup label="Loading your benefits">
				<Card className="gap-4">
					<MeterSkeleton />
					<MeterSkeleton />
				</Card>
			</SkeletonGroup>
			<ListSkeleton label="Loading what you pay" />
		</>
	);
}
