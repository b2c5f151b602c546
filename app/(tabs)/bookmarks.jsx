import { router } from 'expo-router';
import { SectionList } from 'react-native';

import { BookmarkRow } from '@/components/bookmarks/BookmarkRow';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroupItem } from '@/components/ui/list-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { groupBookmarks } from '@/lib/bookmarks/bookmarkText';
import { useBookmarksStore } from '@/stores/bookmarks';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

function renderSectionHeader({ section }) {
	return <SectionHeading title={section.key} className="mb-3 mt-3.5" />;
}

function renderItem({ item, index, section }) {
	return (
		<ListGroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
			<BookmarkRow bookmark={item} />
		</ListGroupItem>
	);
}

export default function BookmarksScreen() {
	const entries = useBookmarksStore((state) => state.entries);
	const sections = groupBookmarks(Object.values(entries));

	if (sections.length === 0) {
		return (
			<Screen variant="tab" title="Bookmarks">
				<EmptyState
					icon="bookmark-outline"
					title="Nothing saved yet."
					message="Bookmark a provider or a search to keep it here, even when you’re offline."
				>
					<Button label="Find care" onPress={() => router.navigate('/')} />
				</EmptyState>
			</Screen>
		);
	}
	return (
		<Screen variant="tab" title="Bookmarks" isScrollable={false}>
			<SectionList
				sections={sections}
				keyExtractor={(bookmark) => bookmark.id}
				renderItem={renderItem}
				renderSectionHeader={renderSectionHeader}
				stickySectionHeadersEnabled={false}
				ListHeaderComponent={<OfflineBanner message="Showing what you saved." className="mt-1" />}
				contentContainerStyle={CONTENT_STYLE}
			/>
		</Screen>
	);
}
