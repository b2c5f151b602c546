import { BENEFIT_CATEGORIES } from '@/constants/benefitCategories';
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
	coinsurance: ({ baseAmount, coinsurancePct }, index) => ({
		title: `Coinsurance, ${formatPercent(coinsurancePct)}`,
		explanation: `Your share of ${index > 0 ? 'the other ' : ''}${formatMoney(baseAmount)}.`,
		color: 'chart-coinsurance',
	}),
	oop_max: ({ baseAmount }) => ({
		title: 'Out-of-pocket cap',
		explanation:
			Number(baseAmount) === 0
				? 'You’ve already paid the most you can this year.'
				: `You have only ${formatMoney(baseAmount)} left to pay this year.`,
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
		explanation: `Your plan charges you nothing for ${BENEFIT_CATEGORIES[benefitCategory].noun}.`,
		amount: yourCost,
		color: 'success',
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
	const isBilledInTwoParts = quote.parts.some((part) => part.kind === 'facility');

	return estimate.lines.map((line, index) => {
		const row = LINE_DESCRIBERS[line.kind](line, index);
		const feeName = isBilledInTwoParts && FEE_NAMES[line.benefitCategory];
		const title = feeName ? `${row.title} (${feeName})` : row.title;
		return { ...row, title, amount: line.amount };
	});
}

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
		color: 'track',
	};
}

/** Returns the SegmentedBar segments that divide the price between the member and the plan. */
export function getCostSegments(estimate) {
	const planSegment = { value: estimate.planPays, color: 'track' };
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
