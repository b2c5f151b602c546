import { FlashList } from '@shopify/flash-list';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProviderErrorState } from '@/components/detail/ProviderErrorState';
import { ServiceRow } from '@/components/detail/ServiceRow';
import { NextPageStatus } from '@/components/status/NextPageStatus';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroupItem } from '@/components/ui/list-group';
import { ListSkeleton } from '@/components/ui/skeleton';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { loadNextPage } from '@/lib/paging';

const MARGIN = 16;

/** The paged result of useProviderServices, in every state. */
export function ServiceList({ query, onClearSearch }) {
	const insets = useSafeAreaInsets();
	const refreshControl = usePullToRefresh(query.refetch);
	const items = query.data?.items ?? [];

	if (items.length === 0) {
		return (
			<ScrollView contentContainerClassName="grow px-4" keyboardShouldPersistTaps="handled">
				<Placeholder query={query} onClearSearch={onClearSearch} />
			</ScrollView>
		);
	}
	return (
		<FlashList
			data={items}
			keyExtractor={(item) => item.service.code}
			renderItem={({ item, index }) => (
				<ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
					<ServiceRow quotedService={item} subtitle={item.service.description} />
				</ListGroupItem>
			)}
			onEndReached={() => loadNextPage(query)}
			ListFooterComponent={
				query.hasNextPage ? (
					<NextPageStatus query={query} subject="services" retryClassName="mt-3" />
				) : null
			}
			refreshControl={refreshControl}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			// The default would follow a surviving row when the search text changes.
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{ paddingHorizontal: MARGIN, paddingBottom: MARGIN + insets.bottom }}
		/>
	);
}

function Placeholder({ query, onClearSearch }) {
	if (query.isError) {
		return <ProviderErrorState query={query} subject="services" />;
	}
	if (query.isFetching) {
		return <ListSkeleton label="Loading services" rowCount={8} />;
	}
	return (
		<EmptyState
			icon="search"
			title="No priced service matches"
			message="Try another name or the billing code. The provider may still offer it."
			isCompact
		>
			<Button label="Show all services" variant="secondary" onPress={onClearSearch} />
		</EmptyState>
	);
}
