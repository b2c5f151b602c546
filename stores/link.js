import { storedLinkSchema } from '@/schemas/storedPlan';
import { createUserStore } from '@/stores/createUserStore';

/** Holds the member's insurance link, without its token, as the entry `current`. */
export const useLinkStore = createUserStore({
	name: 'link',
	version: 1,
	schema: storedLinkSchema,
	isCache: true,
});

const selectLink = (state) => state.entries.current ?? null;

/** Returns the member's link, or null. */
export function getLink() {
	return selectLink(useLinkStore.getState());
}

/** Returns the member's link, or null, and re-renders when it changes. */
export function useLink() {
	return useLinkStore(selectLink);
}

/** Returns whether the member has a link, expired or not, whose plan is known. */
export function useHasPlan() {
	return useLinkStore((state) => Boolean(selectLink(state)?.planId));
}
