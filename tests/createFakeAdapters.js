import { randomUUID } from 'node:crypto';

import { act } from '@testing-library/react-native';

import { fakeLocation } from '@/dev/adapters/fakeLocation';
import { FakeMap } from '@/dev/adapters/FakeMap';
import { createFakeSignIn } from '@/dev/adapters/fakeSignIn';
import { FormLoginView } from '@/tests/FormLoginView';

/** Returns an in-memory secure storage. */
export function createFakeSecureStorage() {
	const items = new Map();
	return {
		getItem: async (key) => items.get(key) ?? null,
		setItem: async (key, value) => items.set(key, value),
		removeItem: async (key) => items.delete(key),
	};
}

function createFakeNetwork() {
	let isOnline = true;
	let listener = null;

	return {
		subscribeToNetwork(nextListener) {
			listener = nextListener;
			listener(isOnline);
			return () => {
				listener = null;
			};
		},
		setOnline(nextIsOnline) {
			isOnline = nextIsOnline;
			act(() => listener?.(isOnline));
		},
	};
}

/**
 * Returns the adapters of one phone, with Jest mocks for functions and `setOnline` added.
 * @param {{ subject?: string, permission?: { status: string, canAskAgain: boolean } }} [options]
 * `subject` identifies who signs in, and `permission` is the state of the location permission.
 */
export function createFakeAdapters({
	subject = randomUUID(),
	permission = { status: 'granted', canAskAgain: true },
} = {}) {
	return {
		...createFakeNetwork(),
		apiUrl: process.env.E2E_API_URL,
		LoginView: FormLoginView,
		Map: FakeMap,
		location: {
			getPermission: jest.fn(async () => permission),
			requestPermission: jest.fn(async () => permission),
			getPosition: jest.fn(fakeLocation.getPosition),
		},
		openSettings: jest.fn(async () => {}),
		openUrl: jest.fn(async () => {}),
		requestProviderToken: jest.fn(createFakeSignIn(process.env.E2E_FAKES_URL, subject)),
		secureStorage: createFakeSecureStorage(),
		setColorScheme: jest.fn(),
		shareImage: jest.fn(async () => {}),
		shareText: jest.fn(async () => {}),
	};
}
