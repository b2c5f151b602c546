/** Returns the href of search entry. `params` holds the optional `kind`, `category` and `term`. */
export function getSearchEntryHref(params) {
	return { pathname: '/search', params };
}

/** Returns the href of Results for a Search. `searchSchema` reads its parameters back. */
export function getResultsHref({
	kind,
	term,
	termCode,
	locationLabel,
	city,
	lat,
	lng,
	radiusMiles,
}) {
	const optionalParams = { termCode: termCode ?? '', city: city ?? '' };
	return {
		pathname: '/results',
		params: { kind, term, locationLabel, lat, lng, radiusMiles, ...optionalParams },
	};
}

/** Returns the href of Results for a search bookmark, which supplies the sort and the filters. */
export function getBookmarkedResultsHref({ id, search }) {
	const { pathname, params } = getResultsHref(search);
	return { pathname, params: { ...params, bookmarkId: id } };
}
