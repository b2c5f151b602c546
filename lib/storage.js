import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Reads the JSON value at `key`. A value that is missing, unreadable or invalid under `schema`
 * reads as null and stays in storage.
 * @param {string} key
 * @param {import('zod/v3').ZodType} schema
 */
export async function readValue(key, schema) {
	try {
		return schema.parse(JSON.parse(await AsyncStorage.getItem(key)));
	} catch {
		return null;
	}
}

/** Stores `value` as JSON, or removes `key` if `value` is null. */
export function writeValue(key, value) {
	return value === null
		? AsyncStorage.removeItem(key)
		: AsyncStorage.setItem(key, JSON.stringify(value));
}

async function findKeys(prefix) {
	const keys = await AsyncStorage.getAllKeys();
	return keys.filter((key) => key.startsWith(prefix));
}

/** Returns the readable values whose keys start with `prefix`, indexed by the rest of the key. */
export async function readValues(prefix, schema) {
	const keys = await findKeys(prefix);
	const entries = await Promise.all(
		keys.map(async (key) => [key.slice(prefix.length), await readValue(key, schema)]),
	);
	return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

/** Removes every key that starts with `prefix`, readable or not. */
export async function removeValues(prefix) {
	const keys = await findKeys(prefix);
	await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

/** Returns the prefix of every key that belongs to a user. */
export function getUserPrefix(userId) {
	return `users/${userId}/`;
}
