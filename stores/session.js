import { z } from 'zod/v3';
import { create } from 'zustand';

import { deleteAccount } from '@/api/account';
import { createSession, deleteSession } from '@/api/auth';
import { queryClient } from '@/api/queryClient';
import { readValue, writeValue } from '@/lib/storage';
import { loadLink, saveLink } from '@/stores/linkActions';
import { getTokens, restoreTokens, saveToken } from '@/stores/tokens';
import { deleteUserData, loadUserData, unloadUserData } from '@/stores/userData';

const USER_KEY = 'currentUser/v1';

const userSchema = z.object({
	id: z.string(),
	authProvider: z.enum(['google', 'facebook']),
	displayName: z.string(),
});

/** `hasExpired` says that the server, not the user, ended the last session. */
export const useSessionStore = create(() => ({ isRestored: false, user: null, hasExpired: false }));

/** Restores the last session and its user's data from the phone, with no request. */
export async function restoreSession(secureStorage) {
	await restoreTokens(secureStorage);
	// The iOS keychain survives an uninstall, so a token without its user is not a session.
	const user = getTokens().sessionToken && (await readValue(USER_KEY, userSchema));
	if (user) {
		await loadUserData(user.id);
	}
	useSessionStore.setState({ isRestored: true, user });
}

/** Signs in with a provider's token. The link loads first, because it decides the next screen. */
export async function signIn(provider, providerToken) {
	const session = await createSession(provider, providerToken);
	const user = userSchema.parse(session.user);
	try {
		await saveToken('sessionToken', session.sessionToken);
		await loadUserData(user.id);
		await loadLink();
		await writeValue(USER_KEY, user);
	} catch (error) {
		await endSession();
		throw error;
	}
	useSessionStore.setState({ user, hasExpired: false });
}

/** Removes the session, the link and the benefit figures from the phone. */
async function endSession() {
	useSessionStore.setState({ user: null });
	queryClient.clear();
	await Promise.allSettled([
		saveToken('sessionToken', null),
		writeValue(USER_KEY, null),
		saveLink(null),
	]);
	unloadUserData();
}

/** Signs out at once. Revoking the token is best effort, so that signing out works offline. */
export async function signOut() {
	await Promise.allSettled([deleteSession(), endSession()]);
}

/** Ends a session that the server no longer accepts. */
export async function expireSession() {
	if (useSessionStore.getState().user) {
		useSessionStore.setState({ hasExpired: true });
		await endSession();
	}
}

/** Deletes the account on the server and, only if that succeeds, its data on the phone. */
export async function deleteAccountAndData() {
	const { user } = useSessionStore.getState();
	await deleteAccount();
	// A request that overlapped the deletion may have been refused as `session_expired`.
	useSessionStore.setState({ hasExpired: false });
	await endSession();
	await deleteUserData(user.id);
}
