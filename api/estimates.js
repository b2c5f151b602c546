import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Estimates `items` in order, against one running balance.
 * @param {Schemas['PlannerRequest']['items']} items
 * @returns {Promise<Schemas['PlannerResponse']>}
 */
export function fetchEstimates(items, signal) {
	return sendRequest('POST', '/estimates', { data: { items }, signal });
}
