import { describeSource } from '@/lib/benefits/accumulators';
import { formatCount, formatPercent, formatShortMoney, joinDetails } from '@/lib/format';

const COPAY_SUFFIXES = { visit: '', day: ' a day', stay: ' a stay' };

const hasCopay = (rule) => Number(rule.copay) > 0;
const hasCoinsurance = (rule) => rule.coinsurancePct > 0;

/** Returns whether the member pays nothing under `rule`, whatever is left of the deductible. */
export function isFree(rule) {
	return (
		rule !== null &&
		rule.isCovered &&
		!rule.deductibleApplies &&
		!hasCopay(rule) &&
		!hasCoinsurance(rule)
	);
}

/** Returns whether `rule` covers care but keeps charging past the out-of-pocket maximum. */
export function isExcludedFromOopMax(rule) {
	return rule !== null && rule.isCovered && !rule.oopMaxApplies;
}

/** Formats what a benefit rule charges: "$25", "$50 + 20%", "Not covered" or "Not known". */
export function formatRuleCost(rule, copayUnit = 'visit') {
	if (rule === null) {
		return 'Not known';
	}
	if (!rule.isCovered) {
		return 'Not covered';
	}
	const parts = [
		hasCopay(rule) && formatShortMoney(rule.copay) + COPAY_SUFFIXES[copayUnit],
		hasCoinsurance(rule) && formatPercent(rule.coinsurancePct),
	];
	return parts.filter(Boolean).join(' + ') || '$0';
}

function describeDeductible(rule) {
	if (!rule?.isCovered || isFree(rule)) {
		return null;
	}
	return rule.deductibleApplies ? 'After deductible' : 'No deductible';
}

function describeOtherRule(label, rule, copayUnit) {
	const suffix = rule.isCovered && rule.deductibleApplies ? ' after deductible' : '';
	return `${label}: ${formatRuleCost(rule, copayUnit)}${suffix}`;
}

/** Returns the conditions of a category's benefit, one line of text each. */
export function listRuleConditions({
	rule,
	source,
	visitLimit,
	firstVisits,
	secondTierRule,
	copayUnit,
}) {
	const lines = [
		joinDetails(
			describeDeductible(rule),
			visitLimit && `${formatCount(visitLimit, 'visit')} a year`,
			source === 'member' && describeSource(source),
		),
		isExcludedFromOopMax(rule) && 'Doesn’t count toward your out-of-pocket max',
		firstVisits &&
			describeOtherRule(
				`First ${formatCount(firstVisits.visitCount, 'visit')}`,
				firstVisits.rule,
				copayUnit,
			),
		secondTierRule && describeOtherRule('Second-tier providers', secondTierRule, copayUnit),
	];
	return lines.filter(Boolean);
}
