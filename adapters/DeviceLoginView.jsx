import { useEffect } from 'react';
import { Networking } from 'react-native';
import { WebView } from 'react-native-webview';

import { isRedirectUrl } from '@/lib/link/insurerLogin';

// iOS applies the list to frames too, and CAPTCHA widgets load about:srcdoc frames.
const ALLOWED_ORIGINS = ['https://*', 'http://*', 'about:srcdoc'];

/**
 * Shows an insurer's login page. `onUrlChange` receives the URL of each page and finally that of
 * the redirect, possibly more than once. `onProgress` receives a fraction from 0 to 1.
 */
export function DeviceLoginView({ url, redirectUrl, onUrlChange, onProgress, onError }) {
	// On Android, `incognito` removes cookies only when the view opens.
	useEffect(() => () => Networking.clearCookies(() => {}), []);

	function handleRequest(request) {
		const isRedirect = isRedirectUrl(request.url, redirectUrl);
		if (isRedirect) {
			onUrlChange(request.url);
		}
		return !isRedirect;
	}

	function handleNavigation(navigation) {
		// A view without a page reports about:blank or an empty URL.
		if (navigation.url.startsWith('http')) {
			onUrlChange(navigation.url);
		}
	}

	return (
		<WebView
			source={{ uri: url }}
			incognito
			originWhitelist={ALLOWED_ORIGINS}
			onShouldStartLoadWithRequest={handleRequest}
			// Android can skip the handler above for a redirect that follows a form POST.
			onNavigationStateChange={handleNavigation}
			onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
			onError={onError}
			onContentProcessDidTerminate={onError}
			onRenderProcessGone={onError}
		/>
	);
}
