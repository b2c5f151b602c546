import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { subscribeToNetwork } from '@/adapters/network';

jest.mock('expo-network', () => ({
	addNetworkStateListener: jest.fn(),
	getNetworkStateAsync: jest.fn(),
}));

const initialState = Promise.resolve({ isConnected: false });
const listener = jest.fn();

beforeEach(() => {
	getNetworkStateAsync.mockReturnValue(initialState);
});

test('reports a launch without a network', async () => {
	subscribeToNetwork(listener);
	await initialState;

	expect(listener.mock.calls).toEqual([[false]]);
});

test('a late initial state does not replace a newer event', async () => {
	addNetworkStateListener.mockImplementationOnce((emit) => emit({ isConnected: true }));

	subscribeToNetwork(listener);
	await initialState;

	expect(listener.mock.calls).toEqual([[true]]);
});

test('reads the state again when the app returns to the foreground', async () => {
	addNetworkStateListener.mockImplementationOnce((emit) => emit({ isConnected: false }));
	subscribeToNetwork(listener);
	const [, emitAppState] = AppState.addEventListener.mock.lastCall;
	const foregroundState = Promise.resolve({ isConnected: true });
	getNetworkStateAsync.mockReturnValue(foregroundState);

	emitAppState('active');
	await foregroundState;

	expect(listener).toHaveBeenLastCalledWith(true);
});
