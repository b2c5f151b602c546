import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['AuthProvider']} provider
 * @param {string} token The provider's ID token or access token.
 * @returns {Promise<Schemas['SignInResponse']>}
 */
export function createSession(provider, token) {
	return sendRequest('POST', `/auth/${provider}`, { data: { token } });
}

/** Revokes the current session token. */
export function deleteSession() {
	return sendRequest('DELETE', '/auth/session');
}
