import { CatalogRow } from '@/components/search/CatalogRow';
import { ErrorState } from '@/components/ui/error-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListSkeleton } from '@/components/ui/skeleton';

/** The state of a catalog `query`. `subject` names its items: "suggestions". */
export function CatalogList({ query, subject, term, onSelect }) {
	if (query.isPending) {
		return <ListSkeleton label={`Loading ${subject}`} />;
	}
	if (!query.data) {
		return <ErrorState isCompact error={query.error} subject={subject} onRetry={query.refetch} />;
	}
	return (
		<ListGroup>
			{query.data.items.map((item) => (
				<CatalogRow key={`${item.kind}/${item.code}`} item={item} term={term} onSelect={onSelect} />
			))}
		</ListGroup>
	);
}
