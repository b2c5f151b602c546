import Constants from 'expo-constants';

import { deviceAdapters } from '@/adapters';
import { fakeLocation } from '@/dev/adapters/fakeLocation';
import { createFakeSignIn } from '@/dev/adapters/fakeSignIn';
import { ExpoGoMap } from '@/dev/phone/ExpoGoMap';
import ports from '@/dev/ports.json';
import { registerApp } from '@/lib/registerApp';

// The servers run on the computer that serves the bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

registerApp({
	...deviceAdapters,
	apiUrl: `http://${hostname}:${ports.api}`,
	Map: ExpoGoMap,
	location: fakeLocation,
	requestProviderToken: createFakeSignIn(`http://${hostname}:${ports.fakes}`),
});
