import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { ListGroupItem } from '@/components/ui/list-group';
import { SearchField } from '@/components/ui/search-field';
import { ListSkeleton } from '@/components/ui/skeleton';
import { MAX_TERM_LENGTH } from '@/constants/search';

/**
 * The items of `query` below a search field, with their loading, error and no-match states.
 * `subject` names the items in the plural.
 */
export function SearchableList({
	query,
	subject,
	searchLabel,
	searchText,
	onSearchTextChange,
	renderRow,
	header,
	footer,
}) {
	const insets = useSafeAreaInsets();
	const items = query.data ?? [];

	return (
		<FlashList
			data={items}
			keyExtractor={(item) => item.id}
			renderItem={({ item, index }) => (
				<ListGroupItem isFirst={index === 0} isLast={index === items.length - 1}>
					{renderRow(item)}
				</ListGroupItem>
			)}
			ListHeaderComponent={
				<View className="gap-3 pb-3">
					{header}
					<SearchField
						label={searchLabel}
						value={searchText}
						onChangeText={onSearchTextChange}
						maxLength={MAX_TERM_LENGTH}
					/>
				</View>
			}
			ListEmptyComponent={<ListPlaceholder query={query} subject={subject} />}
			ListFooterComponent={<View className="gap-3.5 pt-3.5">{footer}</View>}
			contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 + insets.bottom }}
			keyboardShouldPersistTaps="handled"
			maintainVisibleContentPosition={{ disabled: true }}
		/>
	);
}

function ListPlaceholder({ query, subject }) {
	if (query.isError) {
		return <ErrorState error={query.error} subject={subject} onRetry={query.refetch} isCompact />;
	}
	if (query.isFetching) {
		return <ListSkeleton label={`Loading ${subject}`} rowCount={5} />;
	}
	return (
		<EmptyState
			icon="search"
			title={`No ${subject} found`}
			message="Check the spelling on your card."
			isCompact
		/>
	);
}
