import { isExcludedFromOopMax } from '@/lib/benefits/benefitRules';
import { areClaimsUnread } from '@/lib/benefits/benefitsAge';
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

/** Explains the deductible and the out-of-pocket maximum of `benefits`, in a sentence each. */
export function explainBalances(benefits) {
	return `${explainDeductible(benefits)} ${explainOopMax(benefits)}`;
}

function describeClaimDates({ fetchedAt, latestClaimDate }) {
	const claims = latestClaimDate ? ` Latest claim: ${formatShortDate(latestClaimDate)}.` : '';
	return `${formatAsOf(fetchedAt)}.${claims}`;
}

/** Says when the balances of `benefits` were read, and when they reset. */
export function describeBalanceDates(benefits) {
	const claimText = areClaimsUnread(benefits)
		? 'We couldn’t read your claims.'
		: describeClaimDates(benefits);
	return `${claimText}\nThese totals reset on ${formatDate(benefits.resetsOn)}.`;
}
