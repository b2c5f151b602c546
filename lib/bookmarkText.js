import { ESTIMATE_UNAVAILABLE } from '@/lib/estimateText';
import { formatMoney, formatShortDate, joinDetails } from '@/lib/format';
import { getProviderIcon } from '@/lib/providerText';

function describeProviderBookmark({ snapshot: { provider, cost, savedAt } }) {
	const subject = cost ? cost.service.shortLabel : provider.specialties[0];
	const status =
		cost && !cost.estimate ? ESTIMATE_UNAVAILABLE : `saved ${formatShortDate(savedAt)}`;
	return {
		icon: getProviderIcon(provider.type),
		subtitle: joinDetails(subject, status),
		amount: cost?.estimate ? formatMoney(cost.estimate.yourCost) : null,
	};
}

function describeSearchBookmark({ search, snapshot }) {
	const lowestCost = snapshot?.summary.costSummary?.lowestCost;
	const detail = lowestCost ? `from ${formatMoney(lowestCost)}` : `${search.radiusMiles} miles`;
	return { icon: 'search', subtitle: joinDetails(search.locationLabel, detail), amount: null };
}

/** Returns the icon, subtitle and optional amount of a bookmark's row. */
export function describeBookmark(bookmark) {
	return bookmark.target === 'provider'
		? describeProviderBookmark(bookmark)
		: describeSearchBookmark(bookmark);
}

/** Groups `bookmarks` into the non-empty sections of a SectionList, newest first. */
export function groupBookmarks(bookmarks) {
	const newestFirst = [...bookmarks].sort(
		(first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
	);
	return [
		{ key: 'Providers', data: newestFirst.filter(({ target }) => target === 'provider') },
		{ key: 'Searches', data: newestFirst.filter(({ target }) => target === 'search') },
	].filter(({ data }) => data.length > 0);
}
