import { router } from 'expo-router';

import { ActionTile, ActionTileRow } from '@/components/ui/action-tile';
import { SERVICE_CATEGORIES } from '@/constants/search';
import { getSearchEntryHref } from '@/lib/search/searchRoutes';

const SHORTCUT_CATEGORIES = ['imaging', 'lab', 'visit', 'preventive'];

export function CategoryShortcuts() {
	return (
		<ActionTileRow>
			{SHORTCUT_CATEGORIES.map((category) => (
				<ActionTile
					key={category}
					{...SERVICE_CATEGORIES[category]}
					onPress={() => router.push(getSearchEntryHref({ category }))}
				/>
			))}
		</ActionTileRow>
	);
}
