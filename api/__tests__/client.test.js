import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { configureClient, sendRequest } from '@/api/client';
import { restoreTokens, saveToken } from '@/stores/tokens';
import { createFakeSecureStorage } from '@/tests/createFakeAdapters';

const mockTransport = jest.fn();
jest.mock('axios', () => {
	const axios = jest.requireActual('axios');
	axios.defaults.adapter = (config) => mockTransport(config);
	return axios;
});

const handleExpiredSession = jest.fn();

const getSentRequest = () => mockTransport.mock.lastCall[0];
const buildHttpError = (status, data) => new AxiosError('', '', {}, {}, { status, data });

beforeEach(async () => {
	configureClient('https://api.test', { session_expired: handleExpiredSession });
	mockTransport.mockResolvedValue({ status: 200, data: {} });
	await restoreTokens(createFakeSecureStorage());
});

test('sends the session token and the link token', async () => {
	await saveToken('sessionToken', 'session-token');
	await saveToken('linkToken', 'link-token');

	await sendRequest('GET', '/benefits');

	expect(getSentRequest().headers.toJSON()).toMatchObject({
		Authorization: 'Bearer session-token',
		'X-Link-Token': 'link-token',
	});
});

test('sends no token header when signed out', async () => {
	await sendRequest('GET', '/health');

	expect(Object.keys(getSentRequest().headers.toJSON())).toEqual(['Accept']);
});

test('sets a timeout of 10 seconds', async () => {
	await sendRequest('GET', '/benefits');

	expect(getSentRequest().timeout).toBe(10_000);
});

test.each([
	['a timeout', new AxiosError('', 'ETIMEDOUT'), { kind: 'timeout' }],
	['a failed connection', new AxiosError('', 'ERR_NETWORK'), { kind: 'offline' }],
	[
		'a refusal',
		buildHttpError(403, { code: 'link_required' }),
		{ kind: 'server', status: 403, code: 'link_required' },
	],
	[
		'a proxy error page',
		buildHttpError(502, '<html>'),
		{ kind: 'server', status: 502, code: null },
	],
])('classifies %s', async (_, error, expected) => {
	mockTransport.mockRejectedValue(error);

	await expect(sendRequest('GET', '/benefits')).rejects.toMatchObject(expected);
});

test('classifies a network error after 10 seconds as a timeout', async () => {
	mockTransport.mockImplementation(async () => {
		jest.advanceTimersByTime(10_000);
		throw new AxiosError('', 'ERR_NETWORK');
	});

	await expect(sendRequest('GET', '/benefits')).rejects.toMatchObject({ kind: 'timeout' });
});

test('fails without a request while the phone is offline', async () => {
	onlineManager.setOnline(false);

	await expect(sendRequest('GET', '/benefits')).rejects.toMatchObject({ kind: 'offline' });

	expect(mockTransport).not.toHaveBeenCalled();
});

test('calls the handler of the error code', async () => {
	mockTransport.mockRejectedValue(buildHttpError(401, { code: 'session_expired' }));

	await expect(sendRequest('GET', '/benefits')).rejects.toThrow();

	expect(handleExpiredSession).toHaveBeenCalledTimes(1);
});

test('calls no handler for a late reply about a replaced token', async () => {
	mockTransport.mockImplementation(async () => {
		await saveToken('sessionToken', 'new-token');
		throw buildHttpError(401, { code: 'session_expired' });
	});

	await expect(sendRequest('GET', '/benefits')).rejects.toThrow();

	expect(handleExpiredSession).not.toHaveBeenCalled();
});
