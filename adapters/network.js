import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/**
 * Reports the current connection state, and then each change.
 * @param {(isOnline: boolean) => void} listener
 * @returns {() => void} A function that unsubscribes.
 */
export function subscribeToNetwork(listener) {
	let hasReceivedEvent = false;

	const subscription = addNetworkStateListener(({ isConnected }) => {
		hasReceivedEvent = true;
		listener(isConnected);
	});
	// Android sends no event when the app starts without a network.
	getNetworkStateAsync().then(({ isConnected }) => {
		if (!hasReceivedEvent) {
			listener(isConnected);
		}
	});

	return () => subscription.remove();
}
