import { router } from 'expo-router';

import { addToPlanner } from '@/components/planner/plannerActions';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { SectionHeading } from '@/components/ui/section-heading';
import { getItemKey, listPlannedProviders, listUnplannedItems } from '@/lib/plannerItems';
import { getServicesHref } from '@/lib/providers/providerRoutes';
import { getSearchEntryHref } from '@/lib/search/searchRoutes';
import { useBookmarksStore } from '@/stores/bookmarks';

/** The ways to add to `items`: a search, another service at a planned provider, or a bookmark. */
export function AddServiceSheet({ items, isOpen, onClose }) {
	const bookmarks = useBookmarksStore((state) => state.entries);
	const bookmarkedItems = listUnplannedItems(Object.values(bookmarks), items);

	function openRoute(href) {
		onClose();
		router.push(href);
	}

	async function addItem(item) {
		// A refusal's toast is hosted by the sheet, so the sheet stays open for it.
		if (await addToPlanner(item)) {
			onClose();
		}
	}

	return (
		<PageSheet isOpen={isOpen} title="Add a service" onClose={onClose}>
			<PageSheetBody>
				<ListGroup>
					<ListRow
						title="Search for a service"
						subtitle="Then add it from its cost breakdown"
						leading={<IconTile icon="search" />}
						hasChevron
						onPress={() => openRoute(getSearchEntryHref({ kind: 'service' }))}
					/>
					{listPlannedProviders(items).map(({ providerId, providerName }) => (
						<ListRow
							key={providerId}
							title={providerName}
							subtitle="Choose another service here"
							leading={<IconTile icon="list" />}
							hasChevron
							onPress={() => openRoute(getServicesHref(providerId))}
						/>
					))}
				</ListGroup>
				{bookmarkedItems.length > 0 && <BookmarkedItems items={bookmarkedItems} onAdd={addItem} />}
			</PageSheetBody>
		</PageSheet>
	);
}

function BookmarkedItems({ items, onAdd }) {
	return (
		<>
			<SectionHeading title="From your bookmarks" />
			<ListGroup>
				{items.map((item) => (
					<ListRow
						key={getItemKey(item)}
						title={item.serviceLabel}
						subtitle={item.providerName}
						leading={<IconTile icon="bookmark-outline" />}
						trailing={<Icon name="add-circle" size={26} color="link" />}
						aria-label={`Add ${item.serviceLabel} at ${item.providerName}`}
						onPress={() => onAdd(item)}
					/>
				))}
			</ListGroup>
		</>
	);
}
