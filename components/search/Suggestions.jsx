import { CatalogList } from '@/components/search/CatalogList';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useSuggestions } from '@/hooks/search/useCatalog';

export function Suggestions({ kind, term, onSelect, onSubmitTerm }) {
	const query = useSuggestions(kind, term);

	if (query.data?.items.length === 0) {
		return (
			<ListGroup>
				<ListRow
					title={`Search for “${term}”`}
					subtitle="No suggestions"
					leading={<IconTile icon="search" />}
					onPress={() => onSubmitTerm(term)}
				/>
			</ListGroup>
		);
	}
	return <CatalogList query={query} subject="suggestions" term={term} onSelect={onSelect} />;
}
