import { formatCount } from '@/lib/format';

/**
 * @typedef {object} PlannerItem
 * @property {string} providerId
 * @property {string} providerName
 * @property {string} serviceCode
 * @property {string} serviceLabel
 * @property {boolean} isPreventive
 * @property {number} quantity
 */

// The limits of POST /estimates.
export const MAX_PLANNER_ITEM_COUNT = 50;
export const MAX_QUANTITY = 99;

const EXCLUSION_NOTES = {
	no_price: 'Not counted: no price here anymore',
	out_of_network: 'Not counted: not in your network',
	missing_figure: 'Not counted: needs a figure from you',
};

/** Returns the key of an item. The planner holds each service at each provider once. */
export function getItemKey({ providerId, serviceCode }) {
	return `${providerId}:${serviceCode}`;
}

/** Returns a new PlannerItem for one unit of `service` at `provider`. */
export function buildPlannerItem(provider, service) {
	return {
		providerId: provider.id,
		providerName: provider.name,
		serviceCode: service.code,
		serviceLabel: service.label,
		isPreventive: service.preventiveCondition !== null,
		quantity: 1,
	};
}

/** Returns the fields of `items` that determine their estimate. */
export function selectRequestItems(items) {
	return items.map(({ providerId, serviceCode, quantity }) => ({
		providerId,
		serviceCode,
		quantity,
	}));
}

/** Returns whether a PlannerEstimate is for exactly `items`, in their order and quantities. */
export function matchesItems(estimate, items) {
	return (
		JSON.stringify(selectRequestItems(estimate.items)) === JSON.stringify(selectRequestItems(items))
	);
}

/**
 * Returns the notes to show under a PlannerItemEstimate.
 * @returns {{ text: string, tone: 'success' | 'warning' }[]}
 */
export function listItemNotes({
	status,
	quantity,
	meetsDeductible,
	meetsOopMax,
	uncoveredVisitCount,
}) {
	if (status !== 'estimated') {
		return [{ text: EXCLUSION_NOTES[status], tone: 'warning' }];
	}
	const uncoveredText =
		uncoveredVisitCount === quantity
			? 'Not covered by your plan'
			: `${formatCount(uncoveredVisitCount, 'visit')} over your plan’s limit, at full price`;

	return [
		meetsDeductible && { text: 'Meets your deductible', tone: 'success' },
		meetsOopMax && { text: 'Reaches your out-of-pocket max', tone: 'success' },
		uncoveredVisitCount > 0 && { text: uncoveredText, tone: 'warning' },
	].filter(Boolean);
}

/** Returns one item of `items` for each of their providers. */
export function listPlannedProviders(items) {
	return [...new Map(items.map((item) => [item.providerId, item])).values()];
}

/** Returns a new PlannerItem for each bookmarked, priced service that `items` lacks. */
export function listUnplannedItems(bookmarks, items) {
	const plannedKeys = new Set(items.map(getItemKey));
	return bookmarks
		.filter(({ snapshot }) => snapshot?.cost?.quote)
		.map(({ snapshot }) => buildPlannerItem(snapshot.provider, snapshot.cost.service))
		.filter((item) => !plannedKeys.has(getItemKey(item)));
}
