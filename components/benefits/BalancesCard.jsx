import { View } from 'react-native';

import { AccumulatorMeter } from '@/components/benefits/AccumulatorMeter';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Separator } from '@/components/ui/separator';
import { StaleBadge } from '@/components/ui/stale-badge';
import { Text } from '@/components/ui/text';
import { describeBalanceDates, explainBalances } from '@/lib/benefits/balanceText';

/** The deductible and the maximum of one `scope`, 'member' or 'family'. */
export function BalancesCard({ benefits, scope, isStale, onEdit }) {
	const { deductible, oopMax } = benefits[scope];
	const isIncomplete = deductible.remaining === null || oopMax.remaining === null;

	return (
		<>
			<Card className="gap-3.5">
				<AccumulatorMeter label="Deductible" accumulator={deductible} />
				<AccumulatorMeter label="Out-of-pocket max" accumulator={oopMax} />
				{isStale && <StaleBadge />}
				{isIncomplete && onEdit && (
					<Button label="Add the missing amounts" variant="secondary" onPress={onEdit} />
				)}
				<View className="gap-2.5">
					<Separator />
					<Text variant="note">{explainBalances(benefits)}</Text>
				</View>
			</Card>
			<Text variant="note">{describeBalanceDates(benefits)}</Text>
		</>
	);
}
