import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

/**
 * Returns the `refreshControl` element of a list, or undefined without `onRefresh`.
 * Its spinner shows until the promise of `onRefresh` settles, and never for a background refetch.
 */
export function usePullToRefresh(onRefresh) {
	const colors = useThemeColors();
	const [isRefreshing, setIsRefreshing] = useState(false);

	function handleRefresh() {
		setIsRefreshing(true);
		return Promise.resolve(onRefresh()).finally(() => setIsRefreshing(false));
	}

	if (!onRefresh) {
		return undefined;
	}
	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors['muted-foreground']}
			colors={[colors.link]}
			progressBackgroundColor={colors.raised}
		/>
	);
}
