import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ResultsMap } from '@/components/map/ResultsMap';
import { EmptyResults } from '@/components/results/EmptyResults';
import { ProviderCard } from '@/components/results/ProviderCard';
import { ResultsList } from '@/components/results/ResultsList';
import { ResultsSkeleton } from '@/components/results/ResultsSkeleton';
import { PlanErrorState } from '@/components/status/PlanErrorState';
import { useOpenProvider } from '@/hooks/providers/useOpenProvider';

/** Chooses among the skeleton, the empty and failed states, the list and the map. */
export function ResultsBody({ search, results, selection, isMapShown, ...emptyProps }) {
	const { status, rows, summary, snapshot, query } = results;
	const openProvider = useOpenProvider();
	const insets = useSafeAreaInsets();
	// While providers are being selected, the footer covers the safe area.
	const bottomInset = selection.isActive ? 0 : insets.bottom;

	function renderCard(row) {
		const pressProps = selection.isActive
			? { isChecked: selection.hasRow(row), onPress: () => selection.toggleRow(row) }
			: { onPress: () => openProvider(row, summary, search, snapshot?.plan) };
		return <ProviderCard row={row} hasCost={search.kind === 'service'} {...pressProps} />;
	}

	if (status === 'loading') {
		return <ResultsSkeleton />;
	}
	if (rows.length === 0) {
		return (
			<ScrollView contentContainerClassName="grow gap-3 px-4 pb-12 pt-1">
				{query.isError ? (
					<PlanErrorState query={query} subject="providers" />
				) : (
					<EmptyResults search={search} summary={summary} {...emptyProps} />
				)}
			</ScrollView>
		);
	}

	const viewProps = { search, results, bottomInset, renderCard };
	if (isMapShown) {
		return <ResultsMap {...viewProps} />;
	}
	return <ResultsList {...viewProps} onChangeLocation={emptyProps.onChangeLocation} />;
}
