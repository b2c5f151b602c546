import { useIsOnline } from '@/hooks/useIsOnline';
import { useLink } from '@/stores/link';

/** Returns whether a new search is possible, which takes a connection and a working link. */
export function useCanSearch() {
	const isOnline = useIsOnline();
	return useLink()?.status === 'linked' && isOnline;
}
