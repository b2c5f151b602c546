import { router } from 'expo-router';

import { AccumulatorMeter, MeterSkeleton } from '@/components/benefits/AccumulatorMeter';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SkeletonGroup } from '@/components/ui/skeleton';
import { StaleBadge } from '@/components/ui/stale-badge';
import { useBenefits } from '@/hooks/benefits/useBenefits';

/** The deductible that estimates use. It opens the Benefits tab, which also explains a failure. */
export function DeductibleMeter() {
	const { benefits, isStale, error } = useBenefits();

	if (!benefits) {
		return error ? null : <DeductibleSkeleton />;
	}
	if (benefits.coverageType === null) {
		return <CoverageQuestionBanner />;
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

/** Shown if the member left onboarding before answering, because the deductible depends on it. */
function CoverageQuestionBanner() {
	return (
		<Banner
			tone="info"
			title="Who does your plan cover?"
			message="Your deductible depends on it."
			action={<Button label="Answer" size="small" onPress={() => router.push('/link/success')} />}
		/>
	);
}
