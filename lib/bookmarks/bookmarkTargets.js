import { NO_FILTERS } from '@/constants/filters';
import { CURRENT_LOCATION_LABEL } from '@/lib/search/currentPlace';
import { stampSnapshot } from '@/lib/snapshots';

// A bookmark keeps its position, so its label must stay true after the phone has moved.
const SAVED_LOCATION_LABEL = 'Saved location';

/** Returns the fields that identify the bookmark of a provider, with or without a service. */
export function buildProviderTarget(providerId, serviceCode = null) {
	return {
		id: ['provider', providerId, serviceCode].join(':'),
		target: 'provider',
		providerId,
		serviceCode,
	};
}

/**
 * Returns the fields that identify the bookmark of `search` under `filters`, and holds a copy of
 * each. `sort` is stored too, but another order of the same providers is the same target.
 */
export function buildSearchTarget(search, sort, filters) {
	const { kind, term, termCode, lat, lng, radiusMiles } = search;
	const locationLabel =
		search.locationLabel === CURRENT_LOCATION_LABEL ? SAVED_LOCATION_LABEL : search.locationLabel;
	// Rounded to about a kilometer, because two readings of the phone's position always differ.
	const area = [locationLabel, lat.toFixed(2), lng.toFixed(2), radiusMiles];
	const filterValues = Object.keys(NO_FILTERS).map((name) => filters[name]);
	return {
		id: ['search', kind, termCode ?? term.toLowerCase(), ...area, ...filterValues].join(':'),
		target: 'search',
		search: { ...search, locationLabel },
		sort,
		filters,
	};
}

/** Returns the code that a typed term had when it was bookmarked, or else its own `termCode`. */
export function findBookmarkedTermCode(bookmarks, { kind, term, termCode }) {
	const hasSameTerm = ({ search }) =>
		search?.kind === kind && search.term.toLowerCase() === term.toLowerCase();
	return bookmarks.find(hasSameTerm)?.search.termCode ?? termCode;
}

/** Returns a new bookmark of `target`, with a snapshot of `content` if there is any. */
export function buildBookmark(target, title, content) {
	const snapshot = content ? stampSnapshot(content) : null;
	return { ...target, title, createdAt: new Date().toISOString(), snapshot };
}
