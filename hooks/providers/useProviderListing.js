import { useEffect, useMemo } from 'react';

import { useBookmark } from '@/hooks/bookmarks/useBookmark';
import { useRowListing } from '@/hooks/providers/useOpenProvider';
import {
	hasLeftNetwork,
	usePriceComparison,
	useProviderQuote,
} from '@/hooks/providers/useProviderQueries';
import { useIsLive } from '@/hooks/useIsLive';
import { buildProviderTarget } from '@/lib/bookmarks/bookmarkTargets';
import { buildCostFromQuote } from '@/lib/estimates/providerCost';
import { getPlanIdentity } from '@/lib/snapshots';
import { markOutOfNetwork } from '@/stores/bookmarks';
import { useLink } from '@/stores/link';

/**
 * What Provider Detail shows and a provider bookmark stores.
 * @typedef {object} Listing
 * @property {object} plan
 * @property {object} provider
 * @property {import('@/lib/estimates/providerCost').ProviderCost | null} cost
 * @property {string | null} priceLevel
 */

function buildListing(response, priceLevel, link) {
	const cost = response.service ? buildCostFromQuote(response) : null;
	return { plan: getPlanIdentity(link), provider: response.provider, cost, priceLevel };
}

/**
 * Returns the best available Listing, or null. While live, that is the server's, or the search
 * row's until it arrives. Otherwise the bookmark's snapshot comes first.
 */
export function useProviderListing({ providerId, serviceCode, area }) {
	const link = useLink();
	const query = useProviderQuote(providerId, serviceCode);
	const comparison = usePriceComparison(providerId, serviceCode, area);
	const rowListing = useRowListing(providerId, serviceCode);
	const isLive = useIsLive(query);

	const priceLevel = rowListing?.priceLevel ?? comparison.data?.priceLevel ?? null;
	const freshListing = useMemo(
		() => (query.data && link?.planId ? buildListing(query.data, priceLevel, link) : null),
		[query.data, priceLevel, link],
	);
	const target = buildProviderTarget(providerId, serviceCode);
	const bookmark = useBookmark(target, isLive && freshListing);
	const snapshot = isLive ? null : bookmark.snapshot;
	const listing = snapshot ?? freshListing ?? rowListing ?? null;
	const isNotFound = hasLeftNetwork(query);

	useEffect(() => {
		if (isNotFound) {
			markOutOfNetwork(target.id);
		}
	}, [isNotFound, target.id, bookmark.isBookmarked]);

	return {
		query,
		listing,
		isLive,
		hasLeftNetwork: isNotFound || listing?.provider.inNetwork === false,
		isBookmarked: bookmark.isBookmarked,
		toggleBookmark: () => bookmark.toggle(listing.provider.name, listing),
	};
}
