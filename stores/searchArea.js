import { DEFAULT_RADIUS_MILES } from '@/constants/search';
import { searchAreaSchema } from '@/schemas/search';
import { createUserStore } from '@/stores/createUserStore';

const DEFAULT_AREA = { place: null, radiusMiles: DEFAULT_RADIUS_MILES };

export const useSearchAreaStore = createUserStore({
	name: 'searchArea',
	version: 1,
	schema: searchAreaSchema,
});

/** Returns the SearchArea of the next search. */
export function useSearchArea() {
	return useSearchAreaStore((state) => state.entries.current ?? DEFAULT_AREA);
}

/** Saves the SearchArea of the next search. */
export function saveSearchArea(area) {
	return useSearchAreaStore.getState().saveEntry('current', area);
}
