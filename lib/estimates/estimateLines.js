import { BENEFIT_CATEGORIES } from '@/constants/benefitCategories';
import { isBilledInTwoParts } from '@/lib/estimates/providerCost';
import { formatMoney, formatPercent } from '@/lib/format';

/** @typedef {{ title: string, explanation: string, amount: string, color: string }} BreakdownRow */

const FEE_NAMES = { surgery_facility: 'facility', surgery_physician: 'doctor' };

const LINE_DESCRIBERS = {
	deductible: ({ baseAmount }) => ({
		title: 'Toward your deductible',
		explanation: `${formatMoney(baseAmount)} is left. You pay this first.`,
		color: 'chart-deductible',
	}),
	copay: ({ amount, baseAmount, benefitCategory }) => ({
		title: 'Copay',
		explanation:
			amount === baseAmount
				? `Your flat fee for ${BENEFIT_CATEGORIES[benefitCategory].noun}.`
				: `Part of your ${formatMoney(baseAmount)} flat fee, as you never pay more than the price.`,
		color: 'chart-copay',
	}),
	coinsurance: ({ baseAmount, coinsurancePct }, isFirstOfPart) => ({
		title: `Coinsurance, ${formatPercent(coinsurancePct)}`,
		explanation: `Your share of ${isFirstOfPart ? '' : 'the other '}${formatMoney(baseAmount)}.`,
		color: 'chart-coinsurance',
	}),
	oop_max: ({ baseAmount }) => ({
		title: 'Out-of-pocket cap',
		explanation:
			Number(baseAmount) === 0
				? 'You’ve already paid the most you can this year.'
				: `Your yearly maximum is ${formatMoney(baseAmount)} away, and you never pay past it.`,
		color: 'success',
	}),
	not_covered: () => ({
		title: 'Not covered',
		explanation: 'You pay the full price, and it doesn’t count toward your deductible.',
		color: 'warning',
	}),
};

function describeZeroCost({ benefitCategory }, { yourCost }) {
	return {
		title: 'Covered in full',
		explanation: `You pay nothing for ${BENEFIT_CATEGORIES[benefitCategory].noun}.`,
		amount: yourCost,
		color: 'track',
	};
}

/**
 * Returns the rows that add up to the member's cost. In a procedure billed in two parts,
 * each title names its part.
 * @returns {BreakdownRow[]}
 */
export function describeMemberLines(quote, estimate) {
	if (estimate.lines.length === 0) {
		return [describeZeroCost(quote, estimate)];
	}
	return estimate.lines.map((line, index) => {
		const isFirstOfPart = estimate.lines[index - 1]?.benefitCategory !== line.benefitCategory;
		const row = LINE_DESCRIBERS[line.kind](line, isFirstOfPart);
		const feeName = isBilledInTwoParts(quote) && FEE_NAMES[line.benefitCategory];
		const title = feeName ? `${row.title} (${feeName})` : row.title;
		return { ...row, title, amount: line.amount };
	});
}

// A bar that is all track would look like a skeleton.
const getPlanColor = (yourCost) => (Number(yourCost) === 0 ? 'success' : 'track');

/**
 * Returns the row of what the plan pays.
 * @returns {BreakdownRow}
 */
export function describePlanLine({ yourCost, planPays }, insurerName) {
	let share = 'the rest';
	if (Number(planPays) === 0) {
		share = 'nothing toward this';
	} else if (Number(yourCost) === 0) {
		share = 'the whole price';
	}
	return {
		title: 'Estimated plan payment',
		explanation: `${insurerName} pays ${share}.`,
		amount: planPays,
		color: getPlanColor(yourCost),
	};
}

/** Returns the SegmentedBar segments that divide the price between the member and the plan. */
export function getCostSegments(estimate) {
	const planSegment = { value: estimate.planPays, color: getPlanColor(estimate.yourCost) };
	const portions = [
		{ value: estimate.deductiblePortion, color: 'chart-deductible' },
		{ value: estimate.copay, color: 'chart-copay' },
		{ value: estimate.coinsurancePortion, color: 'chart-coinsurance' },
	].filter(({ value }) => Number(value) > 0);

	if (portions.length === 0) {
		const color = estimate.isCovered ? 'chart-copay' : 'warning';
		return [{ value: estimate.yourCost, color }, planSegment];
	}
	// Under the out-of-pocket cap the portions exceed yourCost, so their widths are scaled to it.
	const portionTotal = portions.reduce((total, { value }) => total + Number(value), 0);
	const scale = Number(estimate.yourCost) / portionTotal;
	return [...portions.map(({ value, color }) => ({ value: value * scale, color })), planSegment];
}
