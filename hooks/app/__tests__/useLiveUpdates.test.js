import { focusManager } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import { io } from 'socket.io-client';

import { useLiveUpdates } from '@/hooks/app/useLiveUpdates';
import { getLink } from '@/stores/link';
import { signOut } from '@/stores/session';
import { buildLink } from '@/tests/fixtures/member';
import { createWrapper } from '@/tests/renderWithProviders';
import { signInLinkedUser, stubApi } from '@/tests/stubApi';

const mockSocket = { on: jest.fn(), disconnect: jest.fn() };
jest.mock('socket.io-client', () => ({ io: jest.fn(() => mockSocket) }));
jest.mock('@/api/client');

const renderLiveUpdates = () => renderHookAsync(useLiveUpdates, { wrapper: createWrapper() });
const setForeground = (isForeground) => act(async () => focusManager.setFocused(isForeground));

test('opens no socket when signed out', async () => {
	await renderLiveUpdates();

	expect(io).not.toHaveBeenCalled();
});

describe('when signed in', () => {
	beforeEach(async () => {
		await signInLinkedUser();
		await renderLiveUpdates();
	});

	test('authenticates the socket with the session token', () => {
		expect(io.mock.lastCall[1].auth).toEqual({ token: 'session-token' });
	});

	test('closes the socket in the background', async () => {
		await setForeground(false);

		expect(mockSocket.disconnect).toHaveBeenCalledTimes(1);
	});

	test('closes the socket at sign-out', async () => {
		await act(signOut);

		expect(mockSocket.disconnect).toHaveBeenCalledTimes(1);
	});

	test('reloads a link that changed while the app was in the background', async () => {
		await setForeground(false);
		stubApi({ 'GET /links/current': buildLink({ status: 'expired' }) });

		await setForeground(true);

		expect(getLink().status).toBe('expired');
	});
});
