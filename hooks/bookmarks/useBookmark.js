import { impactAsync } from 'expo-haptics';
import { useEffect, useMemo } from 'react';

import { addToBookmarks } from '@/components/bookmarks/bookmarkActions';
import { reportFailedSave } from '@/components/status/reportFailedSave';
import {
	buildBookmark,
	buildSearchTarget,
	findBookmarkedTermCode,
} from '@/lib/bookmarks/bookmarkTargets';
import { buildSearchSnapshot } from '@/lib/snapshots';
import { refreshSnapshot, removeBookmark, useBookmarksStore } from '@/stores/bookmarks';
import { useLink } from '@/stores/link';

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
		return bookmark
			? removeBookmark(target.id).catch(reportFailedSave)
			: addToBookmarks(buildBookmark(target, title, content));
	}

	return { isBookmarked: bookmark !== undefined, snapshot: bookmark?.snapshot ?? null, toggle };
}

/** Returns the bookmark state of a search. `page` is its first ProviderPage, once loaded. */
export function useSearchBookmark({ search, sort, filters }, page) {
	const link = useLink();
	const bookmarks = useBookmarksStore((state) => state.entries);
	const content = useMemo(
		() => page && link?.planId && buildSearchSnapshot(page, link),
		[page, link],
	);

	// The code that the server matched makes a typed term and its suggestion one target.
	const termCode = page
		? page.summary.termCode
		: findBookmarkedTermCode(Object.values(bookmarks), search);
	const target = buildSearchTarget({ ...search, termCode }, sort, filters);
	const isBookmarkedSort = bookmarks[target.id]?.sort === sort;
	const { toggle, ...state } = useBookmark(target, isBookmarkedSort && content);

	return { ...state, toggle: () => toggle(page?.summary.label ?? search.term, content) };
}
