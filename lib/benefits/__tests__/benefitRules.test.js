import { listRuleConditions, formatRuleCost, isFree } from '@/lib/benefits/benefitRules';
import { buildCategoryBenefit, buildRule } from '@/tests/fixtures/member';

test.each([
	['$50 + 20%', buildRule()],
	['$50', buildRule({ coinsurancePct: 0 })],
	['20%', buildRule({ copay: '0.00' })],
	['$0', buildRule({ copay: '0.00', coinsurancePct: 0 })],
	['Not covered', buildRule({ isCovered: false })],
	['Not known', null],
])('formats a rule as %s', (expected, rule) => {
	expect(formatRuleCost(rule)).toBe(expected);
});

test('names the unit of a daily copay', () => {
	expect(formatRuleCost(buildRule(), 'day')).toBe('$50 a day + 20%');
});

test('$0 after the deductible is not free', () => {
	expect(isFree(buildRule({ copay: '0.00', coinsurancePct: 0 }))).toBe(false);
});

test.each([
	['After deductible · 20 visits a year', { visitLimit: 20 }],
	['After deductible · You entered this', { source: 'member' }],
	['Doesn’t count toward your out-of-pocket max', { rule: buildRule({ oopMaxApplies: false }) }],
	['No deductible', { rule: buildRule({ deductibleApplies: false }) }],
	['Second-tier providers: $50 + 20% after deductible', { secondTierRule: buildRule() }],
	[
		'First 3 visits: $50 + 20%',
		{ firstVisits: { visitCount: 3, rule: buildRule({ deductibleApplies: false }) } },
	],
])('states the condition "%s"', (expected, overrides) => {
	expect(listRuleConditions(buildCategoryBenefit(overrides))).toContain(expected);
});
