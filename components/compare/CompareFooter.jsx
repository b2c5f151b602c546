import { Button } from '@/components/ui/button';
import { openComparison } from '@/hooks/search/useComparison';
import { MIN_COMPARED_COUNT } from '@/lib/search/comparison';

/** Opens Compare once enough rows of Results are selected. */
export function CompareFooter({ comparison }) {
	const rowCount = comparison.rows.length;
	const isReady = rowCount >= MIN_COMPARED_COUNT;

	return (
		<Button
			label={isReady ? `Compare ${rowCount} providers` : 'Choose 2 or 3 providers'}
			disabled={!isReady}
			onPress={() => openComparison(comparison)}
		/>
	);
}
