import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { fetchPlaces } from '@/api/geocode';

// Longer than for suggestions, because a street address is a request to a rate-limited geocoder.
const GEOCODE_DEBOUNCE_MS = 500;

/** Geocodes `text` once typing pauses. `places` is undefined until that text has a reply. */
export function usePlaces(text) {
	const [debouncedText, { flush }] = useDebounce(text, GEOCODE_DEBOUNCE_MS);
	const { data, error, isFetching, refetch } = useQuery({
		queryKey: ['places', text],
		queryFn: ({ signal }) => fetchPlaces({ q: text }, signal),
		enabled: text !== '' && text === debouncedText,
	});

	return { places: data, error, isFetching, refetch, flush };
}
