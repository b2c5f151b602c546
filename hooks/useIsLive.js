import { useCanSearch } from '@/hooks/search/useCanSearch';

/** Returns whether a plan `query` can be current: online, with a working link and no error. */
export function useIsLive(query) {
	return useCanSearch() && !query.isError;
}
