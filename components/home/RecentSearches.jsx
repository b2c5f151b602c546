import { openSuggestedProvider } from '@/components/search/openSuggestedProvider';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { SEARCH_KINDS } from '@/constants/search';
import { joinDetails } from '@/lib/format';
import { useRecentSearches } from '@/stores/recentSearches';

const EXAMPLE_SUBJECT = { kind: 'service', term: 'MRI', termCode: null };

export function RecentSearches({ canSearch, onSelect, onStartSearch }) {
	const searches = useRecentSearches();

	if (searches.length === 0) {
		return (
			<EmptyState isCompact icon="search" title="No searches yet — try 'MRI'.">
				<Button
					label="Search MRI"
					variant="secondary"
					disabled={!canSearch}
					onPress={() => onStartSearch(EXAMPLE_SUBJECT)}
				/>
			</EmptyState>
		);
	}
	return (
		<>
			<SectionHeading title="Recent searches" />
			<ListGroup aria-label="Recent searches">
				{searches.map((search) => (
					<RecentRow key={search.id} search={search} onSelect={onSelect} />
				))}
			</ListGroup>
		</>
	);
}

function RecentRow({ search, onSelect }) {
	const { providerItem } = search;
	const rowProps = { leading: <Icon name="time-outline" />, hasChevron: true };

	if (providerItem) {
		return (
			<ListRow
				{...rowProps}
				title={providerItem.label}
				subtitle={providerItem.description}
				onPress={() => openSuggestedProvider(providerItem)}
			/>
		);
	}
	return (
		<ListRow
			{...rowProps}
			title={search.term}
			subtitle={joinDetails(SEARCH_KINDS[search.kind].label, search.locationLabel)}
			onPress={() => onSelect(search)}
		/>
	);
}
