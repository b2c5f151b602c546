import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { invalidatePlanQueries } from '@/api/queryClient';
import { openSocket } from '@/api/socket';
import { useAdapters } from '@/context/AdaptersContext';
import { invalidateExport } from '@/hooks/useDataExport';
import { useIsOnline } from '@/hooks/useIsOnline';
import { refreshLink } from '@/stores/linkActions';
import { useSessionStore } from '@/stores/session';

const SOCKET_LISTENERS = {
	// Events that were sent before the socket connected are lost.
	connect() {
		refreshLink();
		invalidatePlanQueries();
	},
	// The server closes the socket of a session that has ended, which a request then confirms.
	disconnect(reason) {
		if (reason === 'io server disconnect') {
			refreshLink();
		}
	},
	link_changed: refreshLink,
	benefits_changed: invalidatePlanQueries,
	export_ready: invalidateExport,
};

/** Follows changes on the server while the app is signed in, online and in the foreground. */
export function useLiveUpdates() {
	const { apiUrl } = useAdapters();
	const userId = useSessionStore((state) => state.user?.id);
	const isOnline = useIsOnline();
	const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

	useEffect(() => {
		if (!userId || !isOnline || !isForeground) {
			return undefined;
		}
		// Does not wait for `connect`, because the socket service may be down.
		refreshLink();
		return openSocket(apiUrl, SOCKET_LISTENERS);
	}, [apiUrl, userId, isOnline, isForeground]);
}
