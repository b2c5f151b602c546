import './preview.css';

import { fakeLocation } from '@/dev/adapters/fakeLocation';
import { FakeMap } from '@/dev/adapters/FakeMap';
import { createFakeSignIn } from '@/dev/adapters/fakeSignIn';
import { browserAdapters } from '@/dev/browser/browserAdapters';
import { FrameLoginView } from '@/dev/browser/FrameLoginView';
import ports from '@/dev/ports.json';
import { registerApp } from '@/lib/registerApp';

// The screenshot runner sets `previewOptions` before the page loads.
const {
	apiUrl = `http://${window.location.hostname}:${ports.api}`,
	fakesUrl = `http://${window.location.hostname}:${ports.fakes}`,
	subject,
	isLocationDenied = false,
} = window.previewOptions ?? {};

const getDenial = async () => ({ status: 'denied', canAskAgain: true });
const deniedLocation = { ...fakeLocation, getPermission: getDenial, requestPermission: getDenial };

registerApp({
	...browserAdapters,
	apiUrl,
	LoginView: FrameLoginView,
	Map: FakeMap,
	location: isLocationDenied ? deniedLocation : fakeLocation,
	requestProviderToken: createFakeSignIn(fakesUrl, subject),
});
