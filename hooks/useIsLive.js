import { useIsOnline } from '@/hooks/useIsOnline';
import { useLink } from '@/stores/link';

/** Returns whether a plan `query` can be current: online, with a working link and no error. */
export function useIsLive(query) {
	const isOnline = useIsOnline();
	const link = useLink();

	return isOnline && link?.status === 'linked' && !query.isError;
}
