import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import { EstimateFootnote } from '@/components/estimates/EstimateFootnote';
import { ResultsOverview } from '@/components/results/ResultsOverview';
import { NextPageStatus } from '@/components/status/NextPageStatus';
import { TextLink } from '@/components/ui/text-link';
import { useCanSearch } from '@/hooks/search/useCanSearch';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { loadNextPage } from '@/lib/paging';

// Otherwise a banner that appears above the rows would be scrolled out of view.
const NO_SCROLL_ANCHOR = { disabled: true };

export function ResultsList({ search, results, bottomInset, renderCard, onChangeLocation }) {
	const { rows, query } = results;
	const refreshControl = usePullToRefresh(query.refetch);

	return (
		<FlashList
			aria-label="Providers"
			data={rows}
			keyExtractor={(row) => row.id}
			renderItem={({ item }) => <View className="px-4 pb-3">{renderCard(item)}</View>}
			ListHeaderComponent={<ResultsOverview search={search} results={results} />}
			ListFooterComponent={<ListFooter results={results} onChangeLocation={onChangeLocation} />}
			contentContainerStyle={{ paddingBottom: bottomInset }}
			maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
			refreshControl={refreshControl}
			// A sheet in the header is a descendant of this list, which would take its first tap to
			// close the keyboard.
			keyboardShouldPersistTaps="handled"
			onEndReached={() => loadNextPage(query)}
			onEndReachedThreshold={1}
		/>
	);
}

function ListFooter({ results: { summary, query }, onChangeLocation }) {
	const canSearch = useCanSearch();

	if (query.hasNextPage) {
		return <NextPageStatus query={query} subject="providers" retryClassName="mx-4 mb-4" />;
	}
	return (
		<View className="items-start gap-4 px-4 pb-4">
			{summary.costSummary && <EstimateFootnote asOf={summary.benefitsFetchedAt} />}
			{canSearch && <TextLink label="Change location or distance" onPress={onChangeLocation} />}
		</View>
	);
}
