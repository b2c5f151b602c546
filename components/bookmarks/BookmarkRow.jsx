import { router } from 'expo-router';
import { memo } from 'react';

import { removeFromBookmarks } from '@/components/bookmarks/bookmarkActions';
import { DeletableRow } from '@/components/bookmarks/DeletableRow';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { usePlanStatus } from '@/hooks/bookmarks/usePlanStatus';
import { describeBookmark } from '@/lib/bookmarks/bookmarkText';
import { getProviderHref } from '@/lib/providers/providerRoutes';
import { getBookmarkedResultsHref } from '@/lib/search/searchRoutes';

const PLAN_WARNINGS = { other: 'From another plan', ended: 'From a past plan year' };

function getBookmarkHref(bookmark) {
	return bookmark.target === 'provider'
		? getProviderHref(bookmark.providerId, { service: bookmark.serviceCode })
		: getBookmarkedResultsHref(bookmark);
}

export const BookmarkRow = memo(function BookmarkRow({ bookmark }) {
	const { icon, subtitle, amount } = describeBookmark(bookmark);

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
			{bookmark.snapshot && <PlanWarning plan={bookmark.snapshot.plan} />}
		</DeletableRow>
	);
});

function PlanWarning({ plan }) {
	const planStatus = usePlanStatus(plan);

	if (planStatus === 'current') {
		return null;
	}
	return <Text className="text-sm text-warning">{PLAN_WARNINGS[planStatus]}</Text>;
}
