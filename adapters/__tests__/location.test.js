import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import { location } from '@/adapters/location';

jest.mock('expo-location');

beforeEach(() => {
	getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 42.4, longitude: -71.1 } });
});

test('uses a recent position', async () => {
	getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 30.3, longitude: -97.7 } });

	expect(await location.getPosition()).toEqual({ lat: 30.3, lng: -97.7 });
});

test('measures the position when there is no recent one', async () => {
	getLastKnownPositionAsync.mockResolvedValue(null);

	expect(await location.getPosition()).toEqual({ lat: 42.4, lng: -71.1 });
});
