import { router } from 'expo-router';
import { memo } from 'react';

import { removeFromBookmarks } from '@/components/bookmarks/bookmarkActions';
import { DeletableRow } from '@/components/bookmarks/DeletableRow';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { describeBookmark } from '@/lib/bookmarkText';
import { getProviderHref } from '@/lib/providerRoutes';
import { getBookmarkedResultsHref } from '@/lib/searchRoutes';
import { isLinkedPlan } from '@/lib/snapshots';
import { useLink } from '@/stores/link';

function getBookmarkHref(bookmark) {
	return bookmark.target === 'provider'
		? getProviderHref(bookmark.providerId, { service: bookmark.serviceCode })
		: getBookmarkedResultsHref(bookmark);
}

export const BookmarkRow = memo(function BookmarkRow({ bookmark }) {
	const link = useLink();
	const { icon, subtitle, amount } = describeBookmark(bookmark);
	const isFromOtherPlan = bookmark.snapshot && !isLinkedPlan(bookmark.snapshot.plan, link);

	return (
		<DeletableRow
			title={bookmark.title}
			subtitle={subtitle}
			amount={amount}
			leading={<IconTile icon={icon} className="narrow:hidden" />}
			hasChevron={!amount}
			onPress={() => router.push(getBookmarkHref(bookmark))}
			onDelete={() => removeFromBookmarks(bookmark)}
		>
			{isFromOtherPlan && <Text className="text-sm text-warning">From another plan</Text>}
		</DeletableRow>
	);
});
