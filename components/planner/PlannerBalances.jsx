import { AccumulatorMeter } from '@/components/benefits/AccumulatorMeter';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';

/** The balances after all the care of a PlannerEstimate, where they are known. */
export function PlannerBalances({ estimate: { deductibleAfter, oopMaxAfter } }) {
	if (!deductibleAfter && !oopMaxAfter) {
		return null;
	}
	return (
		<>
			<SectionHeading title="Afterwards" />
			<Card className="gap-3">
				{deductibleAfter && <AccumulatorMeter label="Deductible" accumulator={deductibleAfter} />}
				{oopMaxAfter && <AccumulatorMeter label="Out-of-pocket max" accumulator={oopMaxAfter} />}
			</Card>
		</>
	);
}
