import { useState } from 'react';

import { SnapshotBanner } from '@/components/bookmarks/SnapshotBanner';
import { EstimateFootnote } from '@/components/estimates/EstimateFootnote';
import { MissingTotal } from '@/components/planner/MissingTotal';
import { PlannerBalances } from '@/components/planner/PlannerBalances';
import { PlannerList } from '@/components/planner/PlannerList';
import { PlannerTotal } from '@/components/planner/PlannerTotal';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { usePlannerEstimate } from '@/hooks/usePlannerEstimate';
import { formatDate } from '@/lib/format';

/** The content of the Planner tab, for one or more `items`. */
export function Planner({ items }) {
	const [period, setPeriod] = useState('thisYear');
	const { query, snapshot, isLive, resetsOn } = usePlannerEstimate(items);
	const estimate = snapshot?.[period];
	const periodOptions = [
		{ value: 'thisYear', label: 'This plan year' },
		{ value: 'afterReset', label: resetsOn ? `After ${formatDate(resetsOn)}` : 'Next plan year' },
	];

	return (
		<>
			{snapshot && !isLive && <SnapshotBanner snapshot={snapshot} onRetry={query.refetch} />}
			<SegmentedControl label="When" options={periodOptions} value={period} onChange={setPeriod} />
			{estimate ? (
				<PlannerTotal estimate={estimate} isStale={snapshot.isStale || !isLive} />
			) : (
				<MissingTotal isLoading={isLive} onRetry={query.refetch} />
			)}
			<PlannerList items={items} estimate={estimate} />
			{estimate && <PlannerBalances estimate={estimate} />}
			{estimate && <EstimateFootnote asOf={snapshot.asOf} />}
		</>
	);
}
