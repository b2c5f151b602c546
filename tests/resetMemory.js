import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { resetStores } from '@/tests/zustandMock';

/** Unmounts the app and discards what it holds in memory, as ending its process would. */
export function resetMemory() {
	cleanup();
	queryClient.clear();
	resetStores();
	onlineManager.setOnline(true);
	focusManager.setFocused(true);
}
