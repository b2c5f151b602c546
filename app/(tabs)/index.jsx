import { router } from 'expo-router';
import { useState } from 'react';

import { DeductibleMeter } from '@/components/benefits/DeductibleMeter';
import { BookmarksEntry } from '@/components/home/BookmarksEntry';
import { CategoryShortcuts } from '@/components/home/CategoryShortcuts';
import { RecentSearches } from '@/components/home/RecentSearches';
import { SearchButton } from '@/components/home/SearchButton';
import { LocationPicker } from '@/components/location/LocationPicker';
import { KindControl } from '@/components/search/KindControl';
import { LinkExpiredBanner } from '@/components/status/LinkExpiredBanner';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Screen } from '@/components/ui/screen';
import { useCanSearch } from '@/hooks/search/useCanSearch';
import { useStartSearch } from '@/hooks/search/useStartSearch';
import { getResultsHref } from '@/lib/search/searchRoutes';

// Results shows what the phone still holds of the search, or why it cannot run.
const viewSearch = (search) => router.push(getResultsHref(search));

export default function HomeScreen() {
	const [kind, setKind] = useState('service');
	const { startSearch, repeatSearch, pickerProps } = useStartSearch(router.push);
	const canSearch = useCanSearch();

	return (
		<Screen variant="tab" title="Find care">
			<OfflineBanner />
			<LinkExpiredBanner />
			<KindControl value={kind} onChange={setKind} disabled={!canSearch} />
			<SearchButton kind={kind} disabled={!canSearch} />
			<LocationPicker {...pickerProps} disabled={!canSearch} />
			{canSearch && <CategoryShortcuts />}
			{canSearch && <DeductibleMeter />}
			<BookmarksEntry />
			<RecentSearches
				canSearch={canSearch}
				onSelect={canSearch ? repeatSearch : viewSearch}
				onStartSearch={startSearch}
			/>
		</Screen>
	);
}
