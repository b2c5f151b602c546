import { View } from 'react-native';

import { SnapshotBanner } from '@/components/bookmarks/SnapshotBanner';
import { MissingFigureBanner } from '@/components/estimates/MissingFigureBanner';
import { CostOverview } from '@/components/results/CostOverview';
import { CounterpartRow } from '@/components/results/CounterpartRow';
import { UnavailableBanner } from '@/components/status/UnavailableBanner';
import { Banner } from '@/components/ui/banner';
import { StaleBadge } from '@/components/ui/stale-badge';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/lib/format';

/** Everything above the first row. It scrolls with the list. */
export function ResultsOverview({ search, results }) {
	const { rows, summary, snapshot, query, isCurrent, isStale } = results;
	const incompleteQuote = rows.find((row) => row.quote?.missingFigure)?.quote;
	const estimates = rows.map((row) => row.estimate).filter(Boolean);
	const isUncovered = estimates.length > 0 && estimates.every((estimate) => !estimate.isCovered);

	return (
		<View className="gap-3 px-4 pb-3">
			{snapshot && <SnapshotBanner snapshot={snapshot} onRetry={query.refetch} />}
			{!snapshot && !isCurrent && (
				<UnavailableBanner message="Showing what we last loaded." onRetry={query.refetch} />
			)}
			{isStale && <StaleBadge />}
			{isCurrent && incompleteQuote && (
				<MissingFigureBanner
					missingFigure={incompleteQuote.missingFigure}
					benefitCategory={incompleteQuote.benefitCategory}
				/>
			)}
			{isUncovered && (
				<Banner
					icon="alert-circle"
					title="Your plan doesn’t cover this."
					message="You’d pay the full price, and it wouldn’t count toward your deductible."
				/>
			)}
			{summary.costSummary ? (
				<CostOverview summary={summary} />
			) : (
				<Text variant="note">{formatCount(summary.totalCount, 'in-network provider')}</Text>
			)}
			{isCurrent && <CounterpartRow search={search} summary={summary} />}
		</View>
	);
}
