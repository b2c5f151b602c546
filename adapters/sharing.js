import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Opens the system share sheet with the text `message`. */
export async function shareText(message) {
	await Share.share({ message });
}

/** Opens the system share sheet with a PNG of the view that `viewRef` refers to. */
export async function shareImage(viewRef) {
	const path = await captureRef(viewRef, { format: 'png' });
	// captureRef returns a bare path on iOS, and shareAsync takes a file URL.
	const fileUrl = path.startsWith('file://') ? path : `file://${path}`;
	await shareAsync(fileUrl, { mimeType: 'image/png', UTI: 'public.png' });
}
