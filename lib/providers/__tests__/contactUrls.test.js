import { getCallUrl, getDirectionsUrl } from '@/lib/providers/contactUrls';
import { buildProvider } from '@/tests/fixtures/estimates';

describe('getCallUrl', () => {
	test('dials the number without separators', () => {
		expect(getCallUrl('+1-512-555-0142')).toBe('tel:+15125550142');
	});

	test('dials an extension after a pause', () => {
		expect(getCallUrl('+1-512-555-0142;ext=12')).toBe('tel:+15125550142,12');
	});

	test('drops characters that a dialer would treat as a command', () => {
		expect(getCallUrl('*512-555-0142#?body=x')).toBe('tel:5125550142');
	});
});

describe('getDirectionsUrl', () => {
	test.each([
		['ios', 'https://maps.apple.com/?daddr=30.2672,-97.7831'],
		['android', 'https://www.google.com/maps/dir/?api=1&destination=30.2672,-97.7831'],
	])('opens the maps app of %s at the pin', (platform, expectedUrl) => {
		expect(getDirectionsUrl(buildProvider(), platform)).toBe(expectedUrl);
	});

	test('uses the encoded address when the position is approximate', () => {
		const provider = buildProvider({ isPositionApproximate: true, address: '1 A&M Dr #2' });

		const url = getDirectionsUrl(provider, 'ios');

		expect(url).toBe('https://maps.apple.com/?daddr=1%20A%26M%20Dr%20%232');
	});
});
