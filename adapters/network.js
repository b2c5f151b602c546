import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

/**
 * Reports the current connection state, and then each change.
 * @param {(isOnline: boolean) => void} listener
 * @returns {() => void} A function that unsubscribes.
 */
export function subscribeToNetwork(listener) {
	let eventCount = 0;

	async function reportCurrentState() {
		const initialEventCount = eventCount;
		const { isConnected } = await getNetworkStateAsync();
		if (eventCount === initialEventCount) {
			listener(isConnected);
		}
	}

	// Android sends no event when the app starts without a network.
	reportCurrentState();

	const networkSubscription = addNetworkStateListener(({ isConnected }) => {
		eventCount += 1;
		listener(isConnected);
	});
	// Android reports no network while it blocks a background app, and sends no event afterwards.
	const appStateSubscription = AppState.addEventListener('change', (state) => {
		if (state === 'active') {
			reportCurrentState();
		}
	});

	return () => {
		networkSubscription.remove();
		appStateSubscription.remove();
	};
}
