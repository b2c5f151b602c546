import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 5 * 60 * 1000;

export const queryClient = new QueryClient({
	defaultOptions: {
		// A failure shows at once, with a Retry button. With `networkMode: 'always'`, a request
		// made offline fails instead of pausing behind a skeleton.
		queries: {
			networkMode: 'always',
			refetchOnReconnect: true,
			retry: false,
			staleTime: STALE_TIME_MS,
		},
		mutations: { networkMode: 'always' },
	},
});

/** Builds the key of a query whose result depends on the member's plan or benefits. */
export function buildPlanKey(...parts) {
	return ['plan', ...parts];
}

/** Discards every plan query's data, so that no figure of an earlier plan stays on screen. */
export function resetPlanQueries() {
	return queryClient.resetQueries({ queryKey: buildPlanKey() });
}

/** Refetches every plan query, keeping its data on screen meanwhile. */
export function invalidatePlanQueries() {
	return queryClient.invalidateQueries({ queryKey: buildPlanKey() });
}
