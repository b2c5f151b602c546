import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['CatalogQuery']} params
 * @returns {Promise<Schemas['CatalogPage']>}
 */
export function fetchCatalog(params, signal) {
	return sendRequest('GET', '/catalog', { params, signal });
}
