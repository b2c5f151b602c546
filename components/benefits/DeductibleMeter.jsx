import { router } from 'expo-router';

import { AccumulatorMeter, MeterSkeleton } from '@/components/benefits/AccumulatorMeter';
import { Card } from '@/components/ui/card';
import { SkeletonGroup } from '@/components/ui/skeleton';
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
			<Card>
				<MeterSkeleton />
			</Card>
		</SkeletonGroup>
	);
}
