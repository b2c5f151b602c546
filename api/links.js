import { sendRequest } from '@/api/client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StartLinkResponse']>} */
export function startLink(insurerId) {
	return sendRequest('POST', '/links', { data: { insurerId } });
}

/**
 * @param {string} linkId
 * @param {Schemas['CompleteLinkRequest']} data
 * @returns {Promise<Schemas['LinkResponse']>}
 */
export function completeLink(linkId, data) {
	return sendRequest('POST', `/links/${linkId}/complete`, { data });
}

/** @returns {Promise<Schemas['LinkResponse'] | null>} Null if the member has no link. */
export async function fetchCurrentLink() {
	try {
		return await sendRequest('GET', '/links/current');
	} catch (error) {
		if (error.code === 'link_not_found') {
			return null;
		}
		throw error;
	}
}

/** @returns {Promise<Schemas['LinkResponse']>} */
export function choosePlan(planId) {
	return sendRequest('PATCH', '/links/current', { data: { planId } });
}

/** Unlinks the plan and revokes the insurer's grant. */
export function deleteCurrentLink() {
	return sendRequest('DELETE', '/links/current');
}
