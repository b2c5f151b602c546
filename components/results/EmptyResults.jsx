import { router } from 'expo-router';

import { CatalogRow } from '@/components/search/CatalogRow';
import { openResults } from '@/components/search/openResults';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list-group';
import { SectionHeading } from '@/components/ui/section-heading';
import { getItemSubject, getNextRadius } from '@/lib/search/searches';
import { getSearchEntryHref } from '@/lib/search/searchRoutes';

const OUT_OF_NETWORK_NOTE = 'This provider may be out of network.';

function buildMessage(search, advice) {
	return search.kind === 'doctor' ? `${OUT_OF_NETWORK_NOTE} ${advice}` : advice;
}

/** A successful search without rows: an unknown term, strict filters, or nobody in the radius. */
export function EmptyResults({ search, summary, hasFilters, onClearFilters, ...radiusProps }) {
	if (!summary.isTermMatched) {
		return <UnmatchedTerm search={search} nearMatches={summary.nearMatches} />;
	}
	if (hasFilters) {
		return (
			<EmptyState
				icon="options-outline"
				title="No providers match"
				message="Try fewer filters, or clear them all."
			>
				<Button label="Clear filters" onPress={onClearFilters} />
			</EmptyState>
		);
	}
	return <EmptyRadius search={search} {...radiusProps} />;
}

function EmptyRadius({ search, onChangeSearch, onChangeLocation }) {
	const radiusMiles = getNextRadius(search.radiusMiles);
	const advice = radiusMiles
		? `Try looking within ${radiusMiles} miles.`
		: 'Try a larger city nearby.';

	return (
		<EmptyState
			icon="location-outline"
			title={`No in-network providers within ${search.radiusMiles} miles.`}
			message={buildMessage(search, advice)}
		>
			{radiusMiles ? (
				<Button label="Expand radius" onPress={() => onChangeSearch({ radiusMiles })} />
			) : (
				<Button label="Change location" onPress={onChangeLocation} />
			)}
		</EmptyState>
	);
}

function UnmatchedTerm({ search, nearMatches }) {
	const { kind, term } = search;
	const searchItem = (item) => openResults({ ...search, ...getItemSubject(item) }, router.replace);

	return (
		<>
			<EmptyState
				icon="search"
				title={`No match for “${term}”`}
				message={buildMessage(search, 'Check the spelling, or try another name.')}
				className={nearMatches.length > 0 && 'grow-0'}
			>
				<Button
					label="Edit search"
					variant="secondary"
					onPress={() => router.replace(getSearchEntryHref({ kind, term }))}
				/>
			</EmptyState>
			{nearMatches.length > 0 && (
				<>
					<SectionHeading title="Did you mean" />
					<ListGroup>
						{nearMatches.map((item) => (
							<CatalogRow key={`${item.kind}/${item.code}`} item={item} onSelect={searchItem} />
						))}
					</ListGroup>
				</>
			)}
		</>
	);
}
