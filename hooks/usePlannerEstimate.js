import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchEstimates } from '@/api/estimates';
import { buildPlanKey } from '@/api/queryClient';
import { useIsLive } from '@/hooks/useIsLive';
import { hasPlanYearEnded } from '@/lib/benefits/benefitsAge';
import { matchesItems, selectRequestItems } from '@/lib/plannerItems';
import { buildPlannerSnapshot } from '@/lib/snapshots';
import { usePlannerSnapshotStore } from '@/stores/planner';

const selectUnexpiredSnapshot = ({ entries }) =>
	entries.current && !hasPlanYearEnded(entries.current) ? entries.current : null;

/**
 * Returns the estimate of exactly `items` as `snapshot`, or null. The stored one is used only
 * when the server's is unavailable and the items have not changed since.
 */
export function usePlannerEstimate(items) {
	const requestItems = selectRequestItems(items);
	const query = useQuery({
		queryKey: buildPlanKey('planner', requestItems),
		queryFn: ({ signal }) => fetchEstimates(requestItems, signal).then(buildPlannerSnapshot),
	});
	const isLive = useIsLive(query);
	const storedSnapshot = usePlannerSnapshotStore(selectUnexpiredSnapshot);

	useEffect(() => {
		if (query.data) {
			usePlannerSnapshotStore.getState().saveEntry('current', query.data);
		}
	}, [query.data]);

	const isStoredUsable = !isLive && storedSnapshot && matchesItems(storedSnapshot.thisYear, items);
	const snapshot = query.data ?? (isStoredUsable ? storedSnapshot : null);

	return { query, snapshot, isLive, resetsOn: (snapshot ?? storedSnapshot)?.resetsOn };
}
