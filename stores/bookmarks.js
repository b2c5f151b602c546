import { removeCostBenefits, stampSnapshot } from '@/lib/snapshots';
import { storedBookmarkSchema } from '@/schemas/storedBookmark';
import { createUserStore } from '@/stores/createUserStore';

export const MAX_BOOKMARK_COUNT = 200;

/** Holds each bookmark, with its snapshot, under the ID of its target. */
export const useBookmarksStore = createUserStore({
	name: 'bookmarks',
	version: 1,
	schema: storedBookmarkSchema,
});

const selectCount = (state) => Object.keys(state.entries).length;

/** Returns the number of bookmarks. */
export function useBookmarkCount() {
	return useBookmarksStore(selectCount);
}

/**
 * Stores `bookmark`.
 * @returns {Promise<boolean>} False if MAX_BOOKMARK_COUNT refused it.
 */
export async function addBookmark(bookmark) {
	const state = useBookmarksStore.getState();
	if (selectCount(state) >= MAX_BOOKMARK_COUNT) {
		return false;
	}
	await state.saveEntry(bookmark.id, bookmark);
	return true;
}

/** Removes the bookmark `id` and its snapshot. */
export function removeBookmark(id) {
	return useBookmarksStore.getState().removeEntry(id);
}

/** Replaces the snapshot of the bookmark `id`, if it exists. A failed write keeps the old one. */
export async function refreshSnapshot(id, content) {
	const { entries, saveEntry } = useBookmarksStore.getState();
	if (entries[id]) {
		await saveEntry(id, { ...entries[id], snapshot: stampSnapshot(content) }).catch(() => {});
	}
}

/** Records in the bookmark `id`, if it exists, that its provider left the network. */
export async function markOutOfNetwork(id) {
	const snapshot = useBookmarksStore.getState().entries[id]?.snapshot;
	if (snapshot) {
		await refreshSnapshot(id, {
			...snapshot,
			provider: { ...snapshot.provider, inNetwork: false },
		});
	}
}

/** Removes the benefit figures from every snapshot, and keeps its estimate. */
export function removeBookmarkBenefits() {
	const { entries, saveEntry } = useBookmarksStore.getState();
	const writes = Object.values(entries)
		.filter(({ snapshot }) => snapshot?.cost)
		.map(({ snapshot, ...bookmark }) => {
			const cost = removeCostBenefits(snapshot.cost);
			return saveEntry(bookmark.id, { ...bookmark, snapshot: { ...snapshot, cost } });
		});
	return Promise.all(writes);
}
