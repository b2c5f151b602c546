import { Platform } from 'react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/tests/pressControl';

const MAPS_URL_PREFIX = Platform.select({
	ios: 'https://maps.apple.com/?daddr=',
	android: 'https://www.google.com/maps/dir/?api=1&destination=',
});

test('Call opens the dialer with the number, and Directions opens the maps app at the pin', async () => {
	const { adapters, client } = await launchLinked();
	const params = { kind: 'doctor', term: 'Barton Creek Radiology', lat: 30.27, lng: -97.74 };
	const [{ lat, lng }] = (await client.get('/providers', { params })).data.items;
	await openKneeMri();

	await pressControl('Call');
	await pressControl('Directions');

	expect(adapters.openUrl.mock.calls).toEqual([
		['tel:+15125550142'],
		[`${MAPS_URL_PREFIX}${lat},${lng}`],
	]);
});
