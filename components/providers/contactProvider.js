import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { showToast } from '@/components/ui/toast';
import { getCallUrl, getDirectionsUrl } from '@/lib/contactUrls';
import { formatPhone } from '@/lib/format';

/** Opens the dialer with the provider's phone number. */
export function callProvider({ phone }) {
	return openURL(getCallUrl(phone)).catch(() =>
		showToast(`Couldn’t start the call. The number is ${formatPhone(phone)}.`, 'error'),
	);
}

/** Opens the platform's maps app with directions to `provider`. */
export function openDirections(provider) {
	return openURL(getDirectionsUrl(provider, Platform.OS)).catch(() =>
		showToast('Couldn’t open your maps app.', 'error'),
	);
}
