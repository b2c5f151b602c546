import { StaleBadge } from '@/components/ui/stale-badge';
import { Text } from '@/components/ui/text';
import { ESTIMATE_DISCLAIMER } from '@/lib/estimates/estimateText';
import { formatAsOf } from '@/lib/format';

export function EstimateFootnote({ asOf, isStale }) {
	return (
		<>
			{isStale && <StaleBadge />}
			<Text variant="note">
				{formatAsOf(asOf)}. {ESTIMATE_DISCLAIMER}
			</Text>
		</>
	);
}
