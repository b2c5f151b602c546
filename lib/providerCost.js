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

function formatKnownValue(value, formatValue) {
	return value === null || value === undefined ? null : formatValue(value);
}

/**
 * Returns the rows of the cost card, with the plan's stated copay and coinsurance.
 * A figure that is unknown, or was removed from a snapshot, has no row.
 * @param {ProviderCost} cost A cost that has an estimate.
 */
export function listCostFigures({ quote, estimate, deductibleRemaining }) {
	const deductible =
		quote.deductibleApplies === false
			? NOT_APPLICABLE
			: formatKnownValue(deductibleRemaining, formatMoney);
	const benefitFigures = [
		{ label: 'Remaining deductible', value: deductible },
		{ label: 'Copay', value: formatKnownValue(quote.copay, formatMoney) },
		{ label: 'Coinsurance', value: formatKnownValue(quote.coinsurancePct, formatPercent) },
	];

	return [
		{ label: 'Average price', value: formatMoney(quote.averagePrice) },
		...(estimate.isCovered ? benefitFigures : []),
		{ label: 'Estimated plan payment', value: formatMoney(estimate.planPays) },
	].filter(({ value }) => value !== null);
}
