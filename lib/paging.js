/** The options of an infinite query over an API list, whose pages are `{ items, nextCursor }`. */
export const CURSOR_PAGING = {
	initialPageParam: null,
	getNextPageParam: (page) => page.nextCursor,
};

/** Returns the items of all the loaded pages of an infinite query's data. */
export function flattenPages({ pages }) {
	return pages.flatMap((page) => page.items);
}

/** Fetches the next page at the end of a list. After a failure, only Retry fetches it. */
export function loadNextPage(query) {
	if (query.hasNextPage && !query.isFetching && !query.isError) {
		query.fetchNextPage();
	}
}
