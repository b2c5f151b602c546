import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['InsurerQuery']} params
 * @returns {Promise<Schemas['InsurerPage']>}
 */
export function fetchInsurers(params, signal) {
	return sendRequest('GET', '/insurers', { params, signal });
}

/**
 * @param {string} insurerId
 * @param {Schemas['PlanQuery']} params
 * @returns {Promise<Schemas['PlanPage']>}
 */
export function fetchPlans(insurerId, params, signal) {
	return sendRequest('GET', `/insurers/${encodeURIComponent(insurerId)}/plans`, { params, signal });
}
