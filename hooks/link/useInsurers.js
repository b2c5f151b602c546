import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { fetchInsurers, fetchPlans } from '@/api/insurers';
import { DEBOUNCE_MS } from '@/constants/search';

function useFilteredList(queryKey, searchText, fetchPage) {
	const [q] = useDebounce(searchText.trim(), DEBOUNCE_MS);

	return useQuery({
		queryKey: [...queryKey, q],
		queryFn: ({ signal }) => fetchPage(q, signal),
		select: (page) => page.items,
		placeholderData: keepPreviousData,
	});
}

/** Queries the insurers whose names match `searchText`. */
export function useInsurers(searchText) {
	return useFilteredList(['insurers'], searchText, (q, signal) => fetchInsurers({ q }, signal));
}

/** Queries the plans of a link's insurer and year whose names or IDs match `searchText`. */
export function useInsurerPlans({ insurerId, planYear }, searchText) {
	return useFilteredList(['insurerPlans', insurerId, planYear], searchText, (q, signal) =>
		fetchPlans(insurerId, { q, year: planYear }, signal),
	);
}
