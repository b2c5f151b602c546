import { Platform } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { useAdapters } from '@/context/AdaptersContext';
import { formatPhone } from '@/lib/format';
import { getCallUrl, getDirectionsUrl } from '@/lib/providers/contactUrls';

/** Returns the functions that open the dialer and the maps app for a provider. */
export function useContactProvider() {
	const { openUrl } = useAdapters();

	async function openOrReport(url, failureMessage) {
		try {
			await openUrl(url);
		} catch {
			showToast(failureMessage, 'error');
		}
	}

	return {
		callProvider: ({ phone }) =>
			openOrReport(getCallUrl(phone), `Couldn’t start a call to ${formatPhone(phone)}.`),
		openDirections: (provider) =>
			openOrReport(getDirectionsUrl(provider, Platform.OS), 'Couldn’t open your maps app.'),
	};
}
