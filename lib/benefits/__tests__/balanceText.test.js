import { describeBalanceDates, explainBalances } from '@/lib/benefits/balanceText';
import {
	buildBenefits,
	buildCategoryBenefit,
	buildRule,
	buildUnreadBenefits,
} from '@/tests/fixtures/member';

test('stale balances are dated by their last read', () => {
	expect(describeBalanceDates(buildBenefits({ isStale: true }))).toMatch(/^As of Jan /);
});

test('balances whose claims were never read have no "As of" time', () => {
	expect(describeBalanceDates(buildUnreadBenefits())).toBe(
		'We couldn’t read your claims.\nThese totals reset on Jan 1, 2028.',
	);
});

test.each([
	[true, 'it pays for all covered care.'],
	[false, 'it pays for covered care, except where noted below.'],
])('with oopMaxApplies %s, the maximum is explained as "%s"', (oopMaxApplies, expected) => {
	const rules = [buildCategoryBenefit({ rule: buildRule({ oopMaxApplies }) })];

	expect(explainBalances(buildBenefits({ rules }))).toContain(expected);
});
