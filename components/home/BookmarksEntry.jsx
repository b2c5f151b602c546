import { router } from 'expo-router';

import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useBookmarkCount } from '@/stores/bookmarks';

export function BookmarksEntry() {
	const bookmarkCount = useBookmarkCount();

	return (
		<ListGroup>
			<ListRow
				aria-label={`Bookmarks, ${bookmarkCount} saved`}
				title="Bookmarks"
				value={bookmarkCount}
				leading={<Icon name="bookmark-outline" color="link" />}
				hasChevron
				onPress={() => router.navigate('/bookmarks')}
			/>
		</ListGroup>
	);
}
