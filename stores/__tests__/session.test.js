import AsyncStorage from '@react-native-async-storage/async-storage';

import { sendRequest } from '@/api/client';
import { useBenefitsStore } from '@/stores/benefits';
import { getLink } from '@/stores/link';
import {
	deleteAccountAndData,
	restoreSession,
	signIn,
	signOut,
	useSessionStore,
} from '@/stores/session';
import { createFakeSecureStorage } from '@/tests/createFakeAdapters';
import { buildBenefits, USER } from '@/tests/fixtures/member';
import { resetMemory } from '@/tests/resetMemory';
import { buildApiError, signInLinkedUser, stubApi } from '@/tests/stubApi';

jest.mock('@/api/client');

const BOOKMARK_KEY = 'users/user-1/bookmarks/v1/a';

const getUser = () => useSessionStore.getState().user;
const readAsyncStorage = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

describe('launch', () => {
	test('restores the user and the link without a request', async () => {
		const secureStorage = await signInLinkedUser();
		resetMemory();

		await restoreSession(secureStorage);

		expect(getUser()).toEqual(USER);
		expect(getLink().planName).toBe('Larkspur Silver PPO');
		expect(sendRequest).not.toHaveBeenCalled();
	});

	test('is signed out after a reinstall that kept the keychain', async () => {
		const secureStorage = await signInLinkedUser();
		resetMemory();
		await AsyncStorage.clear();

		await restoreSession(secureStorage);

		expect(getUser()).toBeNull();
	});

	test('is signed out when secure storage is unreadable', async () => {
		await restoreSession({ getItem: () => Promise.reject(new Error('Could not decrypt.')) });

		expect(useSessionStore.getState()).toMatchObject({ isRestored: true, user: null });
	});
});

describe('sign-in', () => {
	test('keeps both tokens in secure storage only', async () => {
		const secureStorage = await signInLinkedUser();

		expect(await secureStorage.getItem('sessionToken')).toBe('session-token');
		expect(await secureStorage.getItem('linkToken')).toBe('link-token');
		expect(JSON.stringify(await readAsyncStorage())).not.toMatch(/token/i);
	});

	test('leaves no session when the link cannot be loaded', async () => {
		const secureStorage = createFakeSecureStorage();
		await restoreSession(secureStorage);
		stubApi({ 'POST /auth/google': { sessionToken: 'session-token', user: USER } });

		await expect(signIn('google', 'id-token')).rejects.toThrow();

		expect(getUser()).toBeNull();
		expect(await secureStorage.getItem('sessionToken')).toBeNull();
	});
});

describe('sign-out', () => {
	test('removes both tokens, even offline', async () => {
		const secureStorage = await signInLinkedUser();
		stubApi({});

		await signOut();

		expect(await secureStorage.getItem('sessionToken')).toBeNull();
		expect(await secureStorage.getItem('linkToken')).toBeNull();
	});

	test('removes the user, link and benefits, and keeps bookmarks', async () => {
		await signInLinkedUser();
		await useBenefitsStore.getState().saveEntry('current', buildBenefits());
		await AsyncStorage.setItem(BOOKMARK_KEY, '{}');

		await signOut();

		expect(await AsyncStorage.getAllKeys()).toEqual([BOOKMARK_KEY]);
	});
});

describe('account deletion', () => {
	test('removes every key of the user, and none of another user', async () => {
		const otherUserKey = 'users/user-10/bookmarks/v1/a';
		await signInLinkedUser();
		await AsyncStorage.setItem(BOOKMARK_KEY, 'unreadable');
		await AsyncStorage.setItem(otherUserKey, '{}');
		stubApi({ 'DELETE /account': '' });

		await deleteAccountAndData();

		expect(await AsyncStorage.getAllKeys()).toEqual([otherUserKey]);
	});

	test('removes nothing when the server fails', async () => {
		await signInLinkedUser();
		const expectedStorage = await readAsyncStorage();
		stubApi({ 'DELETE /account': buildApiError(503, 'service_unavailable') });

		await expect(deleteAccountAndData()).rejects.toThrow();

		expect(getUser()).toEqual(USER);
		expect(await readAsyncStorage()).toEqual(expectedStorage);
	});
});
