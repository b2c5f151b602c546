import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['BenefitsQuery']} params
 * @returns {Promise<Schemas['BenefitsResponse']>}
 */
export function fetchBenefits(params, signal) {
	return sendRequest('GET', '/benefits', { params, signal });
}

/**
 * @param {Schemas['BenefitsPatch']} data
 * @returns {Promise<Schemas['BenefitsResponse']>}
 */
export function updateBenefits(data) {
	return sendRequest('PATCH', '/benefits', { data });
}
