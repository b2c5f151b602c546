import { View } from 'react-native';

import { AccumulatorMeter } from '@/components/benefits/AccumulatorMeter';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Separator } from '@/components/ui/separator';
import { StaleBadge } from '@/components/ui/stale-badge';
import { Text } from '@/components/ui/text';
import { isExcludedFromOopMax } from '@/lib/benefitRules';
import { formatAsOf, formatDate, formatShortDate } from '@/lib/format';

function explainDeductible({ coverageType, isFamilyDeductibleAggregate }) {
	if (coverageType !== 'family') {
		return 'You pay the deductible before your plan shares costs.';
	}
	return isFamilyDeductibleAggregate
		? 'Your family pays one shared deductible before your plan shares costs.'
		: 'Your plan shares costs once you or your family meet the deductible.';
}

function explainOopMax({ rules }) {
	return rules.some(({ rule }) => isExcludedFromOopMax(rule))
		? 'After the max, it pays for covered care, except where noted below.'
		: 'After the max, it pays for all covered care.';
}

function describeDates({ fetchedAt, latestClaimDate, resetsOn }) {
	const claims = latestClaimDate ? `. Latest claim: ${formatShortDate(latestClaimDate)}` : '';
	return `${formatAsOf(fetchedAt)}${claims}.\nThese totals reset on ${formatDate(resetsOn)}.`;
}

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
					<Text variant="note">
						{explainDeductible(benefits)} {explainOopMax(benefits)}
					</Text>
				</View>
			</Card>
			<Text variant="note">{describeDates(benefits)}</Text>
		</>
	);
}
