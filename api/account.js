import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Deletes the account and everything that the server holds about it. */
export function deleteAccount() {
	return sendRequest('DELETE', '/account');
}

/** @returns {Promise<Schemas['ExportResponse']>} */
export function createExport() {
	return sendRequest('POST', '/account/exports');
}

/** @returns {Promise<Schemas['ExportResponse']>} */
export function fetchExport(exportId, signal) {
	return sendRequest('GET', `/account/exports/${exportId}`, { signal });
}
