import { router } from 'expo-router';

import { ComparisonTable } from '@/components/compare/ComparisonTable';
import { EstimateFootnote } from '@/components/estimates/EstimateFootnote';
import { PreventiveBanner } from '@/components/estimates/PreventiveBanner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/stack-header';
import { useComparison } from '@/hooks/search/useComparison';
import { useShareText } from '@/hooks/useShare';
import { buildComparisonShare } from '@/lib/shares';

export default function CompareProvidersScreen() {
	const comparison = useComparison();
	const shareText = useShareText();

	if (!comparison) {
		return <EmptyComparison />;
	}
	const { summary, rows, isStale } = comparison;
	const shareComparison = () => shareText(buildComparisonShare(summary, rows));

	return (
		<Screen>
			<StackHeader
				title="Compare"
				subtitle={summary.label}
				actions={<IconButton icon="share-outline" label="Share" onPress={shareComparison} />}
			/>
			{summary.service && <PreventiveBanner service={summary.service} />}
			<ComparisonTable comparison={comparison} />
			{summary.service && <EstimateFootnote asOf={summary.benefitsFetchedAt} isStale={isStale} />}
		</Screen>
	);
}

function EmptyComparison() {
	return (
		<Screen>
			<StackHeader title="Compare" />
			<EmptyState
				icon="git-compare-outline"
				title="Nothing to compare"
				message="Search for care, then choose two or three providers."
			>
				<Button label="Find care" onPress={() => router.dismissTo('/')} />
			</EmptyState>
		</Screen>
	);
}
