import { create } from 'zustand';

import { getUserPrefix, readValues, writeValue } from '@/lib/storage';

function replaceEntry(entries, id, entry) {
	const nextEntries = { ...entries, [id]: entry };
	if (entry === null) {
		delete nextEntries[id];
	}
	return nextEntries;
}

/**
 * Creates a zustand store of the signed-in user's `entries`, indexed by ID. Each entry has its own
 * storage key, so saving one rewrites no other. List the store in `stores/userData.js`.
 *
 * `saveEntry` and `removeEntry` change the state at once. If the write fails, they undo the change
 * and reject, unless `isCache` says that the server holds the original.
 *
 * @param {{ name: string, version: number, schema: import('zod/v3').ZodType, isCache?: boolean }} options
 */
export function createUserStore({ name, version, schema, isCache = false }) {
	return create((set, get) => {
		const getEntry = (id) => get().entries[id] ?? null;
		const setEntry = (id, entry) => set({ entries: replaceEntry(get().entries, id, entry) });

		async function saveEntry(id, entry) {
			const { keyPrefix } = get();
			// A reply can arrive after sign-out.
			if (keyPrefix === null) {
				return;
			}
			const previousEntry = getEntry(id);
			setEntry(id, entry);
			try {
				await writeValue(keyPrefix + id, entry);
			} catch (error) {
				if (isCache) {
					return;
				}
				if (get().keyPrefix === keyPrefix && getEntry(id) === entry) {
					setEntry(id, previousEntry);
				}
				throw error;
			}
		}

		async function loadEntries(userId) {
			const keyPrefix = `${getUserPrefix(userId)}${name}/v${version}/`;
			set({ keyPrefix, entries: {} });
			set({ entries: await readValues(keyPrefix, schema) });
		}

		return {
			keyPrefix: null,
			entries: {},
			saveEntry,
			removeEntry: (id) => saveEntry(id, null),
			loadEntries,
			unloadEntries: () => set({ keyPrefix: null, entries: {} }),
		};
	});
}
