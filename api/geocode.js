import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').paths['/geocode']['get']} Operation */

/**
 * @param {Operation['parameters']['query']} params
 * @returns {Promise<Operation['responses'][200]['content']['application/json']>}
 */
export function fetchPlaces(params, signal) {
	return sendRequest('GET', '/geocode', { params, signal });
}
