import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { createUserStore } from '@/stores/createUserStore';

const KEY_PREFIX = 'users/user-1/notes/v1/';
const NOTE = { text: 'first' };

async function loadStore({ userId = 'user-1', ...options } = {}) {
	const schema = z.object({ text: z.string() });
	const { getState } = createUserStore({ name: 'notes', version: 1, schema, ...options });
	await getState().loadEntries(userId);
	return { ...getState(), getEntries: () => getState().entries };
}

beforeEach(() => AsyncStorage.setItem(`${KEY_PREFIX}a`, JSON.stringify(NOTE)));

test('a saved entry survives a restart', async () => {
	const store = await loadStore();

	await store.saveEntry('b', { text: 'second' });

	expect((await loadStore()).entries).toEqual({ a: NOTE, b: { text: 'second' } });
});

test('a removed entry stays removed after a restart', async () => {
	const store = await loadStore();

	await store.removeEntry('a');

	expect((await loadStore()).entries).toEqual({});
});

test('saving an entry rewrites no other', async () => {
	const store = await loadStore();
	AsyncStorage.setItem.mockClear();

	await store.saveEntry('b', { text: 'second' });

	expect(AsyncStorage.setItem.mock.calls).toEqual([[`${KEY_PREFIX}b`, '{"text":"second"}']]);
});

test('another user of the phone sees no entry', async () => {
	expect((await loadStore({ userId: 'user-2' })).entries).toEqual({});
});

test('an entry of another format version is not read', async () => {
	expect((await loadStore({ version: 2 })).entries).toEqual({});
});

test.each(['{"text":', '{"text":5}', 'null'])(
	'the unreadable value %s hides no other entry',
	async (value) => {
		await AsyncStorage.setItem(`${KEY_PREFIX}b`, value);

		expect((await loadStore()).entries).toEqual({ a: NOTE });
	},
);

test('a failed read erases nothing', async () => {
	AsyncStorage.getItem.mockRejectedValueOnce(new Error('Database is locked.'));
	const store = await loadStore();

	await store.saveEntry('b', { text: 'second' });

	expect((await loadStore()).entries.a).toEqual(NOTE);
});

test('a failed write is undone and reported', async () => {
	const store = await loadStore();
	AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full.'));

	await expect(store.saveEntry('a', { text: 'changed' })).rejects.toThrow('Disk is full.');

	expect(store.getEntries()).toEqual({ a: NOTE });
});

test('a cache keeps its new value in memory after a failed write', async () => {
	const store = await loadStore({ isCache: true });
	AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk is full.'));

	await store.saveEntry('a', { text: 'changed' });

	expect(store.getEntries()).toEqual({ a: { text: 'changed' } });
});

test('nothing is written after sign-out', async () => {
	const store = await loadStore();
	store.unloadEntries();

	await store.saveEntry('b', { text: 'late' });

	expect(await AsyncStorage.getAllKeys()).toEqual([`${KEY_PREFIX}a`]);
});
