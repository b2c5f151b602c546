import { setItemAsync } from 'expo-secure-store';

import { secureStorage } from '@/adapters/secureStorage';

jest.mock('expo-secure-store', () => ({
	AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
	setItemAsync: jest.fn(),
}));

test('stores a token for this device only', () => {
	secureStorage.setItem('linkToken', 'secret');

	expect(setItemAsync).toHaveBeenCalledWith('linkToken', 'secret', {
		keychainAccessible: 'this-device-only',
	});
});
