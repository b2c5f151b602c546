import { impactAsync } from 'expo-haptics';
import { useEffect, useMemo, useRef } from 'react';

import { reportFailedSave } from '@/components/status/reportFailedSave';
import { showToast } from '@/components/ui/toast';
import { buildSearchTarget } from '@/lib/bookmarkTargets';
import { buildSearchSnapshot } from '@/lib/snapshots';
import {
	addBookmark,
	MAX_BOOKMARK_COUNT,
	refreshSnapshot,
	removeBookmark,
	useBookmarksStore,
} from '@/stores/bookmarks';
import { useLink } from '@/stores/link';

const LIMIT_MESSAGE = `You can save up to ${MAX_BOOKMARK_COUNT} bookmarks. Delete one to save this.`;

async function addOrRefuse(target, title, content) {
	const isAdded = await addBookmark(target, title, content);
	if (!isAdded) {
		showToast(LIMIT_MESSAGE, 'error');
	}
}

/**
 * Returns the state of the bookmark of `target`, and `toggle(title, content)`.
 * Each new `freshContent`, which must be memoized, replaces the stored snapshot.
 */
export function useBookmark(target, freshContent) {
	const bookmark = useBookmarksStore((state) => state.entries[target.id]);

	useEffect(() => {
		if (freshContent) {
			refreshSnapshot(target.id, freshContent);
		}
	}, [target.id, freshContent]);

	function toggle(title, content) {
		impactAsync();
		const write = bookmark ? removeBookmark(target.id) : addOrRefuse(target, title, content);
		return write.catch(reportFailedSave);
	}

	return { isBookmarked: bookmark !== undefined, snapshot: bookmark?.snapshot ?? null, toggle };
}

/** Returns the bookmark state of `search`. `page` is its fresh first page, or undefined. */
export function useSearchBookmark(search, page) {
	const link = useLink();
	const { items, summary } = page ?? {};
	const content = useMemo(
		() => summary && link?.planId && buildSearchSnapshot({ items, summary }, link),
		[items, summary, link],
	);
	const target = buildSearchTarget(search);
	const { toggle, ...state } = useBookmark(target, content);
	// There is no `page` under a filter or another sort, so the last one of each search is kept.
	const lastContentsRef = useRef(new Map());

	useEffect(() => {
		if (content) {
			lastContentsRef.current.set(target.id, content);
		}
	}, [target.id, content]);

	function toggleSearch() {
		const lastContent = lastContentsRef.current.get(target.id);
		return toggle(lastContent?.summary.label ?? search.term, lastContent);
	}

	return { ...state, toggle: toggleSearch };
}
