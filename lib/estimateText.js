import { formatMoney } from '@/lib/format';

export const ESTIMATE_UNAVAILABLE = 'Estimate unavailable';

const MISSING_FIGURE_MESSAGES = {
	rule: 'Add your copay and coinsurance for this kind of care to see your cost.',
	coverage_type: 'Tell us who your plan covers to see your cost.',
	deductible: 'Add how much of your deductible you’ve met to see your cost.',
};

/** Returns the sentence that asks the member for a quote's `missingFigure`. */
export function describeMissingFigure(missingFigure) {
	return MISSING_FIGURE_MESSAGES[missingFigure];
}

function describeFirstVisits(visitCount) {
	return visitCount === 1 ? 'your first visit' : `your first ${visitCount} visits`;
}

/**
 * Returns the condition of an AlternativeCost, and the opposite one that its estimate assumes.
 * @returns {{ assumed: string, alternative: string }}
 */
export function describeConditions({ condition, visitCount }) {
	if (condition === 'second_tier') {
		return {
			assumed: 'at a provider in your plan’s first tier',
			alternative: 'at a provider in your plan’s second tier',
		};
	}
	return {
		assumed: `after ${describeFirstVisits(visitCount)} of the plan year`,
		alternative: `within ${describeFirstVisits(visitCount)} of the plan year`,
	};
}

/** Returns an AlternativeCost as its amount followed by its condition. */
export function describeAlternative(alternative) {
	return `${formatMoney(alternative.yourCost)} ${describeConditions(alternative).alternative}`;
}

/**
 * Returns the label and formatted amount that lead a row, or null when there is no price.
 * While a benefit figure is missing, the amount is the price.
 */
export function getCostHeadline({ quote, estimate }) {
	if (estimate) {
		const label = estimate.isCovered ? 'Your est. cost' : 'Not covered';
		return { label, amount: formatMoney(estimate.yourCost) };
	}
	return quote ? { label: 'Average price', amount: formatMoney(quote.averagePrice) } : null;
}
