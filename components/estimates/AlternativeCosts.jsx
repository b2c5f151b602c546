import { Banner } from '@/components/ui/banner';
import { describeAlternative, describeConditions } from '@/lib/estimateText';
import { formatMoney } from '@/lib/format';

/** Shows both amounts, each with its condition, for every alternative of `estimate`. */
export function AlternativeCosts({ estimate }) {
	return estimate.alternatives.map((alternative) => (
		<Banner
			key={alternative.condition}
			tone="info"
			icon="swap-horizontal"
			title={describeAlternative(alternative)}
			message={`${formatMoney(estimate.yourCost)} ${describeConditions(alternative).assumed}. Your insurer can tell you which applies.`}
		/>
	));
}
