import { router } from 'expo-router';

import { reportFailedSave } from '@/components/status/reportFailedSave';
import { getProviderHref } from '@/lib/providers/providerRoutes';
import { saveRecentProvider } from '@/stores/recentSearches';

/** Saves a provider's CatalogItem as a recent search, and opens Provider Detail. */
export function openSuggestedProvider(item) {
	saveRecentProvider(item).catch(reportFailedSave);
	router.push(getProviderHref(item.code));
}
