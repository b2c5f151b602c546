// For tests that call jest.mock('@/api/client').
import { ApiError } from '@/api/ApiError';
import { sendRequest } from '@/api/client';
import { restoreSession, signIn } from '@/stores/session';
import { createFakeSecureStorage } from '@/tests/createFakeAdapters';
import { buildLink, USER } from '@/tests/fixtures/member';

/** Returns the error of a request that the server refused with `code`. */
export function buildApiError(status, code) {
	return new ApiError('server', { status, data: { code, message: code } });
}

/**
 * Answers requests from `replies`, which maps "METHOD /path" to a body, a promise or an error.
 * Any other request fails as if the phone were offline.
 */
export function stubApi(replies) {
	sendRequest.mockImplementation(async (method, url) => {
		const reply = replies[`${method} ${url}`] ?? new ApiError('offline');
		if (reply instanceof Error) {
			throw reply;
		}
		return reply;
	});
}

/** Returns the body of each request that was sent to "METHOD /path". */
export function getSentBodies(route) {
	const calls = sendRequest.mock.calls.filter(([method, url]) => `${method} ${url}` === route);
	return calls.map(([, , options]) => options?.data);
}

/** Signs in a user who has a linked plan, and returns the phone's secure storage. */
export async function signInLinkedUser(user = USER) {
	const secureStorage = createFakeSecureStorage();
	stubApi({
		'POST /auth/google': { sessionToken: 'session-token', user },
		'GET /links/current': buildLink(),
	});
	await restoreSession(secureStorage);
	await signIn('google', 'id-token');
	sendRequest.mockClear();
	return secureStorage;
}
