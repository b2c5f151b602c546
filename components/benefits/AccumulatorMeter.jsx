import { ProgressMeter } from '@/components/ui/progress-meter';
import { describeProgress } from '@/lib/accumulators';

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
