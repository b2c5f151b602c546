import { router } from 'expo-router';
import { useState } from 'react';

import { CompareFooter } from '@/components/compare/CompareFooter';
import { LocationSheet } from '@/components/location/LocationSheet';
import { ResultsBody } from '@/components/results/ResultsBody';
import { ResultsHeader } from '@/components/results/ResultsHeader';
import { ResultsToolbar } from '@/components/results/ResultsToolbar';
import { openResults } from '@/components/search/openResults';
import { Screen } from '@/components/ui/screen';
import { NO_FILTERS } from '@/constants/filters';
import { useCompareSelection } from '@/hooks/search/useCompareSelection';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import {
	countActiveFilters,
	createSearch,
	getSearchArea,
	listSortOrders,
} from '@/lib/search/searches';

export function Results({
	search,
	initialSort = listSortOrders(search.kind)[0],
	initialFilters = NO_FILTERS,
}) {
	const [sort, setSort] = useState(initialSort);
	const [filters, setFilters] = useState(initialFilters);
	const [isMapShown, setIsMapShown] = useState(false);
	const [isLocationOpen, setIsLocationOpen] = useState(false);
	const selection = useCompareSelection();
	const results = useSearchResults(search, sort, filters);

	const { status, rows, summary } = results;
	const hasFilters = countActiveFilters(filters) > 0;
	const hasToolbar =
		status === 'loading' || (status === 'loaded' && (rows.length > 0 || hasFilters));

	function changeSearch(changes) {
		selection.setActive(false);
		setIsLocationOpen(false);
		openResults({ ...search, ...changes }, ({ params }) => router.setParams(params));
	}

	const compareFooter = selection.isActive && summary && (
		<CompareFooter comparison={{ search, summary, rows: selection.rows }} />
	);

	return (
		<Screen isScrollable={false} footer={compareFooter}>
			<ResultsHeader search={search} results={results} onChangeSearch={changeSearch} />
			{hasToolbar && (
				<ResultsToolbar
					kind={search.kind}
					sort={sort}
					filters={filters}
					isComparing={selection.isActive}
					isMapShown={isMapShown}
					onChangeSort={setSort}
					onChangeFilters={setFilters}
					onToggleCompare={() => selection.setActive(!selection.isActive)}
					onToggleMap={() => setIsMapShown(!isMapShown)}
				/>
			)}
			<ResultsBody
				// Other rows start at the top of the list, and with the map fitted to them.
				key={JSON.stringify([search, sort, filters])}
				search={search}
				results={results}
				selection={selection}
				hasFilters={hasFilters}
				isMapShown={isMapShown && hasToolbar}
				onChangeSearch={changeSearch}
				onChangeLocation={() => setIsLocationOpen(true)}
				onClearFilters={() => setFilters(NO_FILTERS)}
			/>
			<LocationSheet
				isOpen={isLocationOpen}
				area={getSearchArea(search)}
				onSubmit={(area) => changeSearch(createSearch(search, area))}
				onClose={() => setIsLocationOpen(false)}
			/>
		</Screen>
	);
}
