import { ESTIMATE_UNAVAILABLE, PREVENTIVE_CAVEAT } from '@/lib/estimates/estimateText';
import { formatCount, formatMoney, formatShortDate, joinDetails } from '@/lib/format';
import { getProviderIcon } from '@/lib/providers/providerText';
import { countActiveFilters } from '@/lib/search/searches';

function describeStatus({ provider, cost, savedAt }) {
	if (!provider.inNetwork) {
		return 'Not in your network';
	}
	if (cost && !cost.estimate?.isCovered) {
		return cost.estimate ? 'Not covered' : ESTIMATE_UNAVAILABLE;
	}
	if (cost?.service.preventiveCondition) {
		return PREVENTIVE_CAVEAT;
	}
	return `saved ${formatShortDate(savedAt)}`;
}

function describeProviderBookmark({ snapshot }) {
	const { provider, cost } = snapshot;
	const subject = cost ? cost.service.shortLabel : provider.specialties[0];
	return {
		icon: getProviderIcon(provider.type),
		subtitle: joinDetails(subject, describeStatus(snapshot)),
		amount: provider.inNetwork && cost?.estimate ? formatMoney(cost.estimate.yourCost) : null,
	};
}

function describeSearchBookmark({ search, filters, snapshot }) {
	const lowestCost = snapshot?.summary.costSummary?.lowestCost;
	const detail = lowestCost ? `from ${formatMoney(lowestCost)}` : `${search.radiusMiles} miles`;
	const filterCount = countActiveFilters(filters);
	const filterText = filterCount > 0 && formatCount(filterCount, 'filter');
	return {
		icon: 'search',
		subtitle: joinDetails(search.locationLabel, filterText, detail),
		amount: null,
	};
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
