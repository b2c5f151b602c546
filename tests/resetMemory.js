import { focusManager, onlineManager } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { resetStores } from '@/tests/zustandMock';

/** Discards what the unmounted app holds in memory, as ending its process would. */
export function resetMemory() {
	queryClient.clear();
	resetStores();
	onlineManager.setOnline(true);
	focusManager.setFocused(true);
}
