import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import {
	fetchComparison,
	fetchProvider,
	fetchProviderServices,
	fetchQuote,
	fetchReviews,
} from '@/api/providers';
import { buildPlanKey, queryClient } from '@/api/queryClient';
import { CURSOR_PAGING, flattenPages } from '@/lib/paging';

const selectServices = (data) => ({
	items: flattenPages(data),
	totalCount: data.pages[0].totalCount,
});

/** Queries the QuoteResponse of a service, or only `{ provider }` without a `serviceCode`. */
export function useProviderQuote(providerId, serviceCode) {
	return useQuery({
		queryKey: buildPlanKey('provider', providerId, 'quote', serviceCode),
		queryFn: async ({ signal }) =>
			serviceCode
				? fetchQuote(providerId, { service: serviceCode }, signal)
				: { provider: await fetchProvider(providerId, signal) },
	});
}

/** Queries how the provider's price for `serviceCode` compares with those in `area`. */
export function usePriceComparison(providerId, serviceCode, area) {
	const params = { service: serviceCode, ...area };

	return useQuery({
		queryKey: buildPlanKey('provider', providerId, 'comparison', params),
		queryFn: ({ signal }) => fetchComparison(providerId, params, signal),
		enabled: Boolean(serviceCode),
	});
}

/** Queries the provider's reviews. The data is the reviews of all loaded pages. */
export function useReviews(providerId) {
	return useInfiniteQuery({
		queryKey: buildPlanKey('provider', providerId, 'reviews'),
		queryFn: ({ pageParam, signal }) => fetchReviews(providerId, { cursor: pageParam }, signal),
		select: flattenPages,
		...CURSOR_PAGING,
	});
}

/** Queries the provider's priced services that match `text`, as `{ items, totalCount }`. */
export function useProviderServices(providerId, text = '') {
	return useInfiniteQuery({
		queryKey: buildPlanKey('provider', providerId, 'services', text),
		queryFn: ({ pageParam, signal }) =>
			fetchProviderServices(providerId, { q: text, cursor: pageParam }, signal),
		select: selectServices,
		placeholderData: keepPreviousData,
		...CURSOR_PAGING,
	});
}

/** Refetches every query of the provider that is on screen. */
export function refetchProvider(providerId) {
	return queryClient.invalidateQueries({ queryKey: buildPlanKey('provider', providerId) });
}

/** Returns whether `query` failed because its provider is not in the member's network. */
export function hasLeftNetwork(query) {
	return query.error?.code === 'provider_not_found';
}
