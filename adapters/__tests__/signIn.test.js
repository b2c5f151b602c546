import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { requestProviderToken } from '@/adapters/signIn';

jest.mock('expo-application', () => ({ applicationId: 'com.forecost.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
	const crypto = jest.requireActual('node:crypto');
	return {
		CryptoDigestAlgorithm: { SHA256: 'sha256' },
		CryptoEncoding: { BASE64: 'base64' },
		getRandomValues: crypto.randomFillSync,
		digestStringAsync: async (algorithm, text, { encoding }) =>
			crypto.createHash(algorithm).update(text).digest(encoding),
	};
});

const parseQuery = (query) => Object.fromEntries(new URLSearchParams(query));
const getAuthorizationParams = () =>
	parseQuery(new URL(openAuthSessionAsync.mock.lastCall[0]).search);

/** Makes the browser return to the redirect URI with `suffix`, and the request's `state` unless given. */
function stubRedirect(suffix, state) {
	openAuthSessionAsync.mockImplementation(async (_, redirectUri) => ({
		type: 'success',
		url: `${redirectUri}${suffix}&state=${state ?? getAuthorizationParams().state}`,
	}));
}

function stubTokenEndpoint(body) {
	const headers = new Map([['content-type', 'application/json']]);
	globalThis.fetch = jest.fn(async () => ({
		headers,
		json: async () => body,
		text: async () => JSON.stringify(body),
	}));
}

beforeEach(() => {
	process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
	process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID = 'android-client';
	process.env.EXPO_PUBLIC_FACEBOOK_APP_ID = '1234';
	stubTokenEndpoint({ access_token: 'access-token', id_token: 'id-token' });
	stubRedirect('?code=authorization-code');
});

describe('Google', () => {
	test('returns the ID token', async () => {
		expect(await requestProviderToken('google')).toBe('id-token');
	});

	test('uses the client ID of the platform and redirects to the application ID', async () => {
		await requestProviderToken('google');

		expect(getAuthorizationParams()).toMatchObject({
			client_id: `${Platform.OS}-client`,
			redirect_uri: 'com.forecost.app:/oauthredirect',
		});
	});

	test('exchanges the code with the verifier of its PKCE challenge', async () => {
		await requestProviderToken('google');

		const verifier = parseQuery(fetch.mock.lastCall[1].body).code_verifier;
		const challenge = createHash('sha256').update(verifier).digest('base64url');
		expect(getAuthorizationParams().code_challenge).toBe(challenge);
	});

	test('rejects when the code exchange fails', async () => {
		stubTokenEndpoint({ error: 'invalid_grant' });

		await expect(requestProviderToken('google')).rejects.toMatchObject({ code: 'invalid_grant' });
	});
});

test('Facebook returns the access token in the fragment of its redirect', async () => {
	stubRedirect('#access_token=facebook-token');

	expect(await requestProviderToken('facebook')).toBe('facebook-token');
	expect(getAuthorizationParams().redirect_uri).toBe('fb1234://authorize');
});

describe.each(['google', 'facebook'])('%s', (provider) => {
	test.each(['cancel', 'dismiss'])('returns null when the browser reports %s', async (type) => {
		openAuthSessionAsync.mockResolvedValue({ type });

		expect(await requestProviderToken(provider)).toBeNull();
	});

	test('returns null when the user declines on the provider’s page', async () => {
		stubRedirect('?error=access_denied');

		expect(await requestProviderToken(provider)).toBeNull();
	});

	test('rejects a redirect with another state', async () => {
		stubRedirect('?code=a&access_token=b', 'other-state');

		await expect(requestProviderToken(provider)).rejects.toMatchObject({ code: 'state_mismatch' });
	});
});
