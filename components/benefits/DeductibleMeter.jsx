import { router } from 'expo-router';

import { AccumulatorMeter } from '@/components/benefits/AccumulatorMeter';
import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { StaleBadge } from '@/components/ui/stale-badge';
import { useBenefits } from '@/hooks/useBenefits';

/** The deductible that estimates use. It opens the Benefits tab, which also explains a failure. */
export function DeductibleMeter() {
	const { benefits, isStale, error } = useBenefits();

	if (!benefits) {
		return error ? null : <DeductibleSkeleton />;
	}
	const accumulator = {
		total: benefits.deductibleTotal,
		met: benefits.deductibleMet,
		remaining: benefits.deductibleRemaining,
	};

	return (
		<Card className="gap-2" onPress={() => router.navigate('/benefits')}>
			<AccumulatorMeter label="Deductible" accumulator={accumulator} />
			{isStale && <StaleBadge />}
		</Card>
	);
}

function DeductibleSkeleton() {
	return (
		<SkeletonGroup label="Loading your deductible">
			<Card className="h-[86px] justify-between py-4">
				<Skeleton className="w-1/3" />
				<Skeleton className="h-2" />
				<Skeleton className="h-2.5 w-2/5" />
			</Card>
		</SkeletonGroup>
	);
}
