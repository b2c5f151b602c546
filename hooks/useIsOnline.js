import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns whether the phone has a network connection. */
export function useIsOnline() {
	return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
