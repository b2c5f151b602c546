import { io } from 'socket.io-client';

import { getTokens } from '@/stores/tokens';

/**
 * Opens the signed-in user's socket. Its events carry no data: a listener refetches.
 * @param {string} apiUrl
 * @param {Record<string, Function>} listeners The listener of each event name.
 * @returns {() => void} A function that closes the socket.
 */
export function openSocket(apiUrl, listeners) {
	const socket = io(apiUrl, {
		transports: ['websocket'],
		auth: { token: getTokens().sessionToken },
	});
	for (const [eventName, listener] of Object.entries(listeners)) {
		socket.on(eventName, listener);
	}
	return () => socket.disconnect();
}
