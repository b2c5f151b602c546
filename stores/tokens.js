import { createStore } from 'zustand';

const store = createStore(() => ({
	secureStorage: null,
	tokens: { sessionToken: null, linkToken: null },
}));

/** Returns the current tokens. The object keeps its identity until a token changes. */
export function getTokens() {
	return store.getState().tokens;
}

/** Reads the tokens from `secureStorage`, the only place where they are persisted. */
export async function restoreTokens(secureStorage) {
	// The system can invalidate the key that encrypts an item.
	const readToken = (name) => secureStorage.getItem(name).catch(() => null);

	const [sessionToken, linkToken] = await Promise.all(['sessionToken', 'linkToken'].map(readToken));
	store.setState({ secureStorage, tokens: { sessionToken, linkToken } });
}

/**
 * Stores a token, or removes it if `token` is null.
 * @param {'sessionToken' | 'linkToken'} name
 * @param {string | null} token
 */
export async function saveToken(name, token) {
	const { secureStorage, tokens } = store.getState();
	if (tokens[name] === token) {
		return;
	}
	store.setState({ tokens: { ...tokens, [name]: token } });
	await (token === null ? secureStorage.removeItem(name) : secureStorage.setItem(name, token));
}
