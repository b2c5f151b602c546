import axios from 'axios';

const TIMEOUT_MS = 10_000;

/** Returns a `requestProviderToken` that signs in to the fake provider as `subject`. */
export function createFakeSignIn(fakesUrl, subject = 'sample-member') {
	return async (provider) => {
		const url = `${fakesUrl}/${provider}/tokens`;
		const response = await axios.post(url, { subject }, { timeout: TIMEOUT_MS });
		return response.data.token;
	};
}
