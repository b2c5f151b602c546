import { router } from 'expo-router';

import { reportFailedSave } from '@/components/status/reportFailedSave';
import { getResultsHref } from '@/lib/search/searchRoutes';
import { saveRecentSearch } from '@/stores/recentSearches';

/** Saves `search` as a recent search, and passes the href of its Results to `navigate`. */
export function openResults(search, navigate = router.push) {
	saveRecentSearch(search).catch(reportFailedSave);
	navigate(getResultsHref(search));
}
