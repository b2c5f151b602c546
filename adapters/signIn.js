import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from 'expo-auth-session';
import { Platform } from 'react-native';

const GOOGLE_ENDPOINTS = {
	authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
	tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const FACEBOOK_ENDPOINTS = {
	authorizationEndpoint: 'https://www.facebook.com/v26.0/dialog/oauth',
};

/** Returns the parameters of the provider's redirect, or null if the user cancelled. */
async function promptUser(request, endpoints) {
	const { type, params, error } = await request.promptAsync(endpoints);
	if (type === 'error' && error.code !== 'access_denied') {
		throw error;
	}
	return type === 'success' ? params : null;
}

async function requestGoogleToken() {
	const clientId = Platform.select({
		ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
		android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
	});
	const redirectUri = `${applicationId}:/oauthredirect`;
	const request = new AuthRequest({
		clientId,
		redirectUri,
		scopes: ['openid', 'profile', 'email'],
		prompt: Prompt.SelectAccount,
	});

	const params = await promptUser(request, GOOGLE_ENDPOINTS);
	if (!params) {
		return null;
	}
	const extraParams = { code_verifier: request.codeVerifier };
	const tokenRequest = { clientId, redirectUri, code: params.code, extraParams };
	const { idToken } = await exchangeCodeAsync(tokenRequest, GOOGLE_ENDPOINTS);
	return idToken;
}

async function requestFacebookToken() {
	const clientId = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID;
	const request = new AuthRequest({
		clientId,
		redirectUri: `fb${clientId}://authorize`,
		scopes: ['public_profile', 'email'],
		responseType: ResponseType.Token,
		usePKCE: false,
	});

	const params = await promptUser(request, FACEBOOK_ENDPOINTS);
	return params ? params.access_token : null;
}

/**
 * Opens the provider's sign-in page in the system browser.
 * @param {'google' | 'facebook'} provider
 * @returns {Promise<string | null>} The token for the server to verify, or null after a cancel.
 */
export function requestProviderToken(provider) {
	return provider === 'google' ? requestGoogleToken() : requestFacebookToken();
}
