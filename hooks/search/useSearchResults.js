import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { fetchProviders } from '@/api/providers';
import { buildPlanKey } from '@/api/queryClient';
import { useSearchBookmark } from '@/hooks/bookmarks/useBookmark';
import { useCanSearch } from '@/hooks/search/useCanSearch';
import { CURSOR_PAGING, flattenPages } from '@/lib/paging';

function useProviderPages(search, sort, filters) {
	const { kind, term, termCode, lat, lng, radiusMiles: radius } = search;
	const params = { kind, term, termCode, lat, lng, radius, sort, ...filters };

	return useInfiniteQuery({
		queryKey: buildPlanKey('providers', params),
		queryFn: ({ pageParam, signal }) => fetchProviders({ ...params, cursor: pageParam }, signal),
		...CURSOR_PAGING,
		// The previous summary keeps the title and the group chips on screen while rows load.
		placeholderData: keepPreviousData,
	});
}

function selectContent(query, snapshot) {
	const summary = query.data?.pages[0].summary;

	if (query.isPending || query.isPlaceholderData) {
		return { status: 'loading', rows: [], summary };
	}
	if (query.data) {
		return { status: 'loaded', rows: flattenPages(query.data), summary };
	}
	if (snapshot?.items.length > 0) {
		return { status: 'snapshot', rows: snapshot.items, summary: snapshot.summary, snapshot };
	}
	return { status: 'failed', rows: [] };
}

/**
 * Returns what Results shows: its `status`, `rows` and `summary`, the `snapshot` if they come from
 * one, the `query` and the search's `bookmark`. `isCurrent` says that the rows can be refreshed,
 * and `isStale` that their costs may be out of date.
 */
export function useSearchResults(search, sort, filters) {
	const canSearch = useCanSearch();
	const query = useProviderPages(search, sort, filters);

	const firstPage = query.isPlaceholderData ? undefined : query.data?.pages[0];
	const bookmark = useSearchBookmark({ search, sort, filters }, firstPage);

	const content = selectContent(query, bookmark.snapshot);
	const isCurrent = canSearch && !content.snapshot && !query.isRefetchError;
	const isStale = search.kind === 'service' && (!isCurrent || Boolean(content.summary?.isStale));
	return { ...content, isCurrent, isStale, query, bookmark };
}
