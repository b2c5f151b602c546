import * as SecureStore from 'expo-secure-store';

// Keeps tokens out of backups that are restored to another iPhone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage = {
	getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
	setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
	removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
