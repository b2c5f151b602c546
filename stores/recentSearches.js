import { recentSearchSchema } from '@/schemas/search';
import { createUserStore } from '@/stores/createUserStore';

const MAX_RECENT_SEARCH_COUNT = 20;

export const useRecentSearchesStore = createUserStore({
	name: 'recentSearches',
	version: 1,
	schema: recentSearchSchema,
});

function sortNewestFirst(entries) {
	return Object.values(entries).sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

async function truncateRecentSearches(keptCount) {
	const { entries, removeEntry } = useRecentSearchesStore.getState();
	const droppedSearches = sortNewestFirst(entries).slice(keptCount);
	await Promise.all(droppedSearches.map(({ id }) => removeEntry(id)));
}

/** Returns the recent searches, newest first. */
export function useRecentSearches() {
	return sortNewestFirst(useRecentSearchesStore((state) => state.entries));
}

async function saveAsNewest(id, entry) {
	const createdAt = new Date().toISOString();
	await useRecentSearchesStore.getState().saveEntry(id, { ...entry, id, createdAt });
	await truncateRecentSearches(MAX_RECENT_SEARCH_COUNT);
}

/** Saves a Search as the newest. It replaces one with the same kind, term and location label. */
export function saveRecentSearch(search) {
	const id = JSON.stringify([search.kind, search.term.toLowerCase(), search.locationLabel]);
	return saveAsNewest(id, search);
}

/** Saves a provider's CatalogItem as the newest search. It needs no search area. */
export function saveRecentProvider({ code, label, description }) {
	return saveAsNewest(code, { providerItem: { code, label, description } });
}

/** Removes every recent search of the signed-in user. */
export function clearRecentSearches() {
	return truncateRecentSearches(0);
}
