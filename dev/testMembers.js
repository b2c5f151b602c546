// Prepares members through the API of the stack that `startTestStack` started.
const axios = require('axios');

/** Signs in as `subject`, and returns an axios client that is authenticated as that user. */
async function createMemberClient(subject) {
	const apiUrl = process.env.E2E_API_URL;
	const fakesUrl = process.env.E2E_FAKES_URL;
	const { data: credentials } = await axios.post(`${fakesUrl}/google/tokens`, { subject });
	const { data: session } = await axios.post(`${apiUrl}/auth/google`, credentials);
	const headers = { Authorization: `Bearer ${session.sessionToken}` };
	return axios.create({ baseURL: apiUrl, headers });
}

/** Submits a fake insurer's login form, and returns the URL that it redirects to. */
async function submitInsurerLogin(loginUrl, username) {
	const response = await axios.post(loginUrl, `username=${username}&password=test`, {
		maxRedirects: 0,
		validateStatus: (status) => status === 302,
	});
	return response.headers.location;
}

/** Onboards the test member `username`. Returns the `grant` that `setInsurerFault` takes. */
async function linkMember(client, username, insurerId = 'larkspur') {
	const { data: attempt } = await client.post('/links', { insurerId });
	const { searchParams } = new URL(await submitInsurerLogin(attempt.url, username));
	const code = searchParams.get('code');
	await client.post(`/links/${attempt.id}/complete`, { code, state: searchParams.get('state') });
	// The members `expired` and `unmatched` are refused here, as they are in the app.
	const coverageType = username === 'family' ? 'family' : 'self';
	await client.patch('/benefits', { coverageType }, { validateStatus: (status) => status < 500 });
	return { insurerId, code };
}

/**
 * Makes the insurer fail for one grant.
 * @param {{ insurerId: string, code: string }} grant
 * @param {'rejected' | 'outage' | 'slow' | null} fault
 */
async function setInsurerFault({ insurerId, code }, fault) {
	await axios.post(`${process.env.E2E_FAKES_URL}/insurers/${insurerId}/faults`, { code, fault });
}

module.exports = { createMemberClient, linkMember, setInsurerFault, submitInsurerLogin };
