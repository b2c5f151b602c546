import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').components['schemas']} Schemas */

// A provider ID can come from a deep link.
const buildProviderUrl = (providerId) => `/providers/${encodeURIComponent(providerId)}`;

/**
 * @param {Schemas['ProviderSearchQuery']} params
 * @returns {Promise<Schemas['ProviderPage']>}
 */
export function fetchProviders(params, signal) {
	return sendRequest('GET', '/providers', { params, signal });
}

/** @returns {Promise<Schemas['ProviderResponse']>} */
export function fetchProvider(providerId, signal) {
	return sendRequest('GET', buildProviderUrl(providerId), { signal });
}

/**
 * @param {string} providerId
 * @param {Schemas['ReviewQuery']} params
 * @returns {Promise<Schemas['ReviewPage']>}
 */
export function fetchReviews(providerId, params, signal) {
	return sendRequest('GET', `${buildProviderUrl(providerId)}/reviews`, { params, signal });
}

/**
 * @param {string} providerId
 * @param {Schemas['QuoteQuery']} params
 * @returns {Promise<Schemas['QuoteResponse']>}
 */
export function fetchQuote(providerId, params, signal) {
	return sendRequest('GET', `${buildProviderUrl(providerId)}/quote`, { params, signal });
}

/**
 * @param {string} providerId
 * @param {Schemas['ComparisonQuery']} params
 * @returns {Promise<Schemas['ComparisonResponse']>}
 */
export function fetchComparison(providerId, params, signal) {
	return sendRequest('GET', `${buildProviderUrl(providerId)}/comparison`, { params, signal });
}

/**
 * @param {string} providerId
 * @param {Schemas['ProviderServicesQuery']} params
 * @returns {Promise<Schemas['ProviderServicePage']>}
 */
export function fetchProviderServices(providerId, params, signal) {
	return sendRequest('GET', `${buildProviderUrl(providerId)}/services`, { params, signal });
}
