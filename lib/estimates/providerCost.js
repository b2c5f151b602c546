import { formatMoney, formatPercent } from '@/lib/format';

/**
 * What the cost card shows, whether it comes from a search row, a quote or a snapshot.
 * @typedef {object} ProviderCost
 * @property {object} service
 * @property {object | null} quote
 * @property {object | null} estimate
 * @property {string | null} [deductibleRemaining]
 * @property {string} asOf The time at which the benefits were fetched.
 * @property {boolean} isStale
 */

const NOT_APPLICABLE = 'Doesn’t apply';

/**
 * Converts a QuoteResponse.
 * @returns {ProviderCost}
 */
export function buildCostFromQuote({ service, quote, estimate, benefits }) {
	const { deductibleRemaining, fetchedAt, isStale } = benefits;
	return { service, quote, estimate, deductibleRemaining, asOf: fetchedAt, isStale };
}

/**
 * Converts a ProviderRow and its SearchSummary. Returns null unless the search is for a service.
 * @returns {ProviderCost | null}
 */
export function buildCostFromRow({ quote, estimate }, { service, benefitsFetchedAt, isStale }) {
	if (!service) {
		return null;
	}
	const deductibleLine = estimate?.lines?.find((line) => line.kind === 'deductible');
	const deductibleRemaining = deductibleLine?.baseAmount ?? estimate?.deductibleRemainingAfter;
	return { service, quote, estimate, deductibleRemaining, asOf: benefitsFetchedAt, isStale };
}

/** Returns whether the price is a facility fee and a physician's fee, each under its own rule. */
export function isBilledInTwoParts(quote) {
	return quote.parts.some((part) => part.kind === 'facility');
}

/**
 * Returns the figures that the plan states for a service.
 * There are none for uncovered care, or once they were removed from a snapshot.
 * @param {ProviderCost} cost
 */
export function listBenefitFigures({ quote, estimate, deductibleRemaining }) {
	if (!estimate?.isCovered || !estimate.lines) {
		return [];
	}
	const suffix = isBilledInTwoParts(quote) ? ' (facility)' : '';
	const deductible = deductibleRemaining && formatMoney(deductibleRemaining);

	return [
		{ label: 'Remaining deductible', value: quote.deductibleApplies ? deductible : NOT_APPLICABLE },
		{ label: `Copay${suffix}`, value: formatMoney(quote.copay) },
		{ label: `Coinsurance${suffix}`, value: formatPercent(quote.coinsurancePct) },
	].filter(({ value }) => value);
}

/**
 * Returns the rows of the cost card.
 * @param {ProviderCost} cost A cost that has an estimate.
 */
export function listCostFigures(cost) {
	return [
		{ label: 'Average price', value: formatMoney(cost.quote.averagePrice) },
		...listBenefitFigures(cost),
		{ label: 'Estimated plan payment', value: formatMoney(cost.estimate.planPays) },
	];
}

/** Returns whether the out-of-pocket maximum lowers the cost of `estimate`. */
export function isCapped(estimate) {
	return Boolean(estimate.lines?.some((line) => line.kind === 'oop_max'));
}
