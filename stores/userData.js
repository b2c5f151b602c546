// What happens to the data on the phone at sign-in, sign-out, unlink and account deletion.
import { getUserPrefix, removeValues } from '@/lib/storage';
import { useBenefitsStore } from '@/stores/benefits';
import { removeBookmarkBenefits, useBookmarksStore } from '@/stores/bookmarks';
import { useLinkStore } from '@/stores/link';
import { removePlannerBenefits, usePlannerSnapshotStore, usePlannerStore } from '@/stores/planner';
import { useRecentSearchesStore } from '@/stores/recentSearches';
import { useSearchAreaStore } from '@/stores/searchArea';

const USER_STORES = [
	useLinkStore,
	useBenefitsStore,
	useBookmarksStore,
	usePlannerStore,
	usePlannerSnapshotStore,
	useRecentSearchesStore,
	useSearchAreaStore,
];

/** Runs at launch and sign-in. A store that cannot be read starts empty. */
export async function loadUserData(userId) {
	await Promise.allSettled(USER_STORES.map((store) => store.getState().loadEntries(userId)));
}

/** Runs at sign-out and unlink, and when the plan changes. */
export async function removeBenefitFigures() {
	await Promise.allSettled([
		useBenefitsStore.getState().removeEntry('current'),
		removeBookmarkBenefits(),
		removePlannerBenefits(),
	]);
}

/** Runs at sign-out. Stored entries stay for the user's next sign-in. */
export function unloadUserData() {
	USER_STORES.forEach((store) => store.getState().unloadEntries());
}

/** Runs after the server has deleted the account. */
export function deleteUserData(userId) {
	return removeValues(getUserPrefix(userId));
}
