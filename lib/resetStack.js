import { router } from 'expo-router';

/** Opens `href` as the only screen in the stack, so that Back cannot return to a finished flow. */
export function resetStack(href) {
	if (router.canDismiss()) {
		router.dismissAll();
	}
	router.replace(href);
}
