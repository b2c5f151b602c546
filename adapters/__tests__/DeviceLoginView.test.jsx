import { render, screen } from '@testing-library/react-native';
import { Networking } from 'react-native';

import { DeviceLoginView } from '@/adapters/DeviceLoginView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const LOGIN_URL = 'https://insurer.test/login';
const REDIRECT_URL = 'https://api.test/links/callback';
const FINAL_URL = `${REDIRECT_URL}?code=a&state=b`;

const onUrlChange = jest.fn();
const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation();

function renderWebView() {
	render(<DeviceLoginView url={LOGIN_URL} redirectUrl={REDIRECT_URL} onUrlChange={onUrlChange} />);
	return screen.root.props;
}

test('loads the insurer’s pages', () => {
	expect(renderWebView().onShouldStartLoadWithRequest({ url: LOGIN_URL })).toBe(true);
});

test('reports the redirect instead of loading it', () => {
	const shouldLoad = renderWebView().onShouldStartLoadWithRequest({ url: FINAL_URL });

	expect(shouldLoad).toBe(false);
	expect(onUrlChange).toHaveBeenCalledWith(FINAL_URL);
});

test('reports a redirect that arrives only as a navigation', () => {
	renderWebView().onNavigationStateChange({ url: FINAL_URL });

	expect(onUrlChange).toHaveBeenCalledWith(FINAL_URL);
});

test.each(['', 'about:blank'])('does not report %j as a page', (url) => {
	renderWebView().onNavigationStateChange({ url });

	expect(onUrlChange).not.toHaveBeenCalled();
});

test('injects no script and opens no bridge', () => {
	const propNames = Object.keys(renderWebView());

	expect(propNames.filter((name) => /^injected|^onMessage$/.test(name))).toEqual([]);
});

test('keeps no cookies', () => {
	const { incognito } = renderWebView();

	screen.unmount();

	expect(incognito).toBe(true);
	expect(clearCookies).toHaveBeenCalled();
});
