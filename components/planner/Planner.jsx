import { useState } from 'react';

import { SnapshotBanner } from '@/components/bookmarks/SnapshotBanner';
import { EstimateFootnote } from '@/components/estimates/EstimateFootnote';
import { PlannerBalances } from '@/components/planner/PlannerBalances';
import { PlannerList } from '@/components/planner/PlannerList';
import { TotalSection } from '@/components/planner/TotalSection';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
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
			<TotalSection
				estimate={estimate}
				isLive={isLive}
				isStale={snapshot?.isStale}
				onRetry={query.refetch}
			/>
			{period === 'afterReset' && (
				<Text variant="note">If your benefits and these prices stay the same.</Text>
			)}
			<PlannerList items={items} estimate={estimate} />
			{estimate && <PlannerBalances estimate={estimate} />}
			{estimate && <EstimateFootnote asOf={snapshot.asOf} />}
		</>
	);
}
