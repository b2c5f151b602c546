import { View } from 'react-native';

import { ProgressMeter } from '@/components/ui/progress-meter';
import { Skeleton } from '@/components/ui/skeleton';
import { describeProgress } from '@/lib/benefits/accumulators';

/** Progress toward a deductible or an out-of-pocket maximum. An unknown one has an empty bar. */
export function AccumulatorMeter({ label, accumulator }) {
	const isKnown = accumulator.remaining !== null;

	return (
		<ProgressMeter
			label={label}
			{...describeProgress(accumulator)}
			value={isKnown ? accumulator.met : 0}
			max={isKnown ? accumulator.total : 1}
		/>
	);
}

export function MeterSkeleton() {
	return (
		<View className="h-[58px] justify-between py-1">
			<Skeleton className="w-1/3" />
			<Skeleton className="h-2" />
			<Skeleton className="h-2.5 w-2/5" />
		</View>
	);
}
