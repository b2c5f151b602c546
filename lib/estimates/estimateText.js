import { formatMoney } from '@/lib/format';

export const ESTIMATE_UNAVAILABLE = 'Estimate unavailable';
export const ESTIMATE_DISCLAIMER = 'An estimate, not a guarantee.';
export const PREVENTIVE_CAVEAT = 'When billed as preventive care';

const MISSING_FIGURE_MESSAGES = {
	rule: 'Add your copay and coinsurance for this kind of care to see your cost.',
	coverage_type: 'Tell us who your plan covers to see your cost.',
	deductible: 'Add how much of your deductible you’ve met to see your cost.',
};

/** Returns the sentence that asks the member for a quote's `missingFigure`. */
export function describeMissingFigure(missingFigure) {
	return MISSING_FIGURE_MESSAGES[missingFigure];
}

/**
 * Returns the condition of an AlternativeCost, the opposite one that its estimate assumes,
 * and why there are two.
 * @returns {{ assumed: string, alternative: string, explanation: string }}
 */
export function describeAlternativeConditions({ condition, visitCount }) {
	if (condition === 'second_tier') {
		return {
			assumed: 'in your plan’s first tier',
			alternative: 'in your plan’s second tier',
			explanation: 'Your plan puts each provider in a tier. Ask your insurer which one.',
		};
	}
	const visits = visitCount === 1 ? 'your first visit' : `your first ${visitCount} visits`;
	return {
		assumed: `after ${visits}`,
		alternative: visitCount === 1 ? `for ${visits}` : `within ${visits}`,
		explanation: 'Your plan charges less for the first visits of each plan year.',
	};
}

/** Returns an AlternativeCost as its amount followed by its condition. */
export function describeAlternative(alternative) {
	return `${formatMoney(alternative.yourCost)} ${describeAlternativeConditions(alternative).alternative}`;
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

/** Returns what to do when a provider has no price for `service`. */
export function describeMissingPrice(service) {
	return `Your insurer hasn’t published a price for this here. Ask the provider about billing code ${service.billingCode}.`;
}

/** Returns what qualifies the amount in the row of a QuotedService. */
export function listCostCaveats({ service, quote, estimate }) {
	if (!estimate) {
		return [quote ? 'Average price, before your benefits' : ESTIMATE_UNAVAILABLE];
	}
	if (!estimate.isCovered) {
		return ['Not covered'];
	}
	const alternatives = estimate.alternatives.map(describeAlternative);
	return service.preventiveCondition ? [PREVENTIVE_CAVEAT] : alternatives;
}

/** Returns the row of a QuotedService that is the diagnostic or screening version of another. */
export function describeCounterpart({ service, estimate }) {
	const version = service.preventiveCondition ? 'a routine screening' : 'diagnostic';
	const cost = estimate ? formatMoney(estimate.yourCost) : ESTIMATE_UNAVAILABLE;
	return { title: `If it’s ${version}: ${cost}`, subtitle: service.description };
}

/** Returns the cost in the next plan year, beside this year's optional `estimate`. */
export function describeCostAfterReset(costAfterReset, estimate) {
	return costAfterReset === estimate?.yourCost
		? 'Same cost after your plan resets'
		: `After your plan resets: ${formatMoney(costAfterReset)}`;
}
