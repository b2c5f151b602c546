import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { fetchCatalog } from '@/api/catalog';
import { buildPlanKey } from '@/api/queryClient';
import { useAdapters } from '@/context/AdaptersContext';
import { useCurrentPlace } from '@/hooks/search/useCurrentPlace';
import { isTypedPlace } from '@/lib/search/currentPlace';
import { useSearchArea } from '@/stores/searchArea';

/** Returns the position that provider names are suggested around. It never asks for permission. */
function useSuggestionPosition() {
	const { location } = useAdapters();
	const { permission } = useCurrentPlace();
	const { place } = useSearchArea();
	const { data: currentPosition } = useQuery({
		queryKey: ['currentPosition'],
		queryFn: () => location.getPosition(),
		enabled: !isTypedPlace(place) && permission?.status === 'granted',
	});

	return isTypedPlace(place) ? place : currentPosition;
}

// A member who types a specialty under Service still gets to it.
async function fetchSuggestions({ kind, ...params }, signal) {
	const page = await fetchCatalog({ kind, ...params }, signal);
	return page.items.length > 0 ? page : fetchCatalog(params, signal);
}

/** Queries the suggestions for `term`. Each term has its own key, so a late reply is ignored. */
export function useSuggestions(kind, term) {
	const position = useSuggestionPosition();
	const params = { kind, q: term, lat: position?.lat, lng: position?.lng };

	return useQuery({
		queryKey: buildPlanKey('suggestions', params),
		queryFn: ({ signal }) => fetchSuggestions(params, signal),
		placeholderData: keepPreviousData,
	});
}

/** Queries every catalog item of a `kind`, or of a service `category`. */
export function useCatalogItems(params) {
	return useQuery({
		queryKey: buildPlanKey('catalog', params),
		queryFn: ({ signal }) => fetchCatalog(params, signal),
	});
}
