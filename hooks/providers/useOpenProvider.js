import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';

import { buildPlanKey } from '@/api/queryClient';
import { buildCostFromRow } from '@/lib/estimates/providerCost';
import { getProviderHref } from '@/lib/providers/providerRoutes';
import { getPlanIdentity } from '@/lib/snapshots';
import { getLink } from '@/stores/link';

const buildRowKey = (providerId, serviceCode) =>
	buildPlanKey('provider', providerId, 'row', serviceCode);

/**
 * Returns a function that opens Provider Detail from a search row, which it shows until its own
 * request ends. For a row of a snapshot, `plan` is the snapshot's.
 */
export function useOpenProvider() {
	const queryClient = useQueryClient();

	return function openProvider(row, summary, search, plan = getPlanIdentity(getLink())) {
		const { quote, estimate, priceLevel, distanceMiles, ...provider } = row;
		const service = summary.service?.code;
		const cost = buildCostFromRow({ quote, estimate }, summary);
		const area = { lat: search.lat, lng: search.lng, radius: search.radiusMiles };

		queryClient.setQueryData(buildRowKey(row.id, service), { plan, provider, cost, priceLevel });
		router.push(getProviderHref(row.id, { service, distance: distanceMiles, ...area }));
	};
}

/** Returns the Listing of the search row that opened the provider, if one did. */
export function useRowListing(providerId, serviceCode) {
	return useQuery({ queryKey: buildRowKey(providerId, serviceCode), queryFn: skipToken }).data;
}
