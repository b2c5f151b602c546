import { z } from 'zod/v3';

import { parseMoney, parsePercent } from '@/lib/benefits/parseAmount';
import { formatShortMoney } from '@/lib/format';

const MAX_AMOUNT = 1_000_000;

const money = z
	.string()
	.transform(parseMoney)
	.refine((amount) => amount !== null, 'Enter dollars and cents, like 25 or 1,500.00.')
	.refine(
		(amount) => Number(amount) <= MAX_AMOUNT,
		`Enter ${formatShortMoney(MAX_AMOUNT)} or less.`,
	);

const percent = z
	.string()
	.transform(parsePercent)
	.refine((value) => value !== null && Number(value) <= 100, 'Enter a percent from 0 to 100.');

// An empty field parses to null, which returns to the insurer's figure.
const optionalMoney = z
	.string()
	.transform((text) => text.trim() || null)
	.pipe(money.nullable());

const amountsSchema = z.object({
	coverageType: z.enum(['self', 'family']),
	deductibleMet: optionalMoney,
	deductibleTotal: optionalMoney,
	familyDeductibleMet: optionalMoney,
	familyOopMaxMet: optionalMoney,
	oopMaxMet: optionalMoney,
	oopMaxTotal: optionalMoney,
});

/** Returns the schema of the amounts form, in which a changed amount met cannot pass its total. */
export function createAmountsSchema({ member, family }) {
	return amountsSchema.superRefine((values, context) => {
		function checkAmountMet(name, currentAmount, total) {
			if (
				total !== null &&
				values[name] !== currentAmount &&
				Number(values[name]) > Number(total)
			) {
				const message = `That’s more than your plan’s ${formatShortMoney(total)}.`;
				context.addIssue({ code: 'custom', path: [name], message });
			}
		}
		// One person can meet a total that the family shares.
		const isFamily = values.coverageType === 'family';
		const deductibleTotal = isFamily ? family.deductible.total : values.deductibleTotal;
		const oopMaxTotal = isFamily ? family.oopMax.total : values.oopMaxTotal;

		checkAmountMet('deductibleMet', member.deductible.met, deductibleTotal);
		checkAmountMet('oopMaxMet', member.oopMax.met, oopMaxTotal);
		checkAmountMet('familyDeductibleMet', family.deductible.met, family.deductible.total);
		checkAmountMet('familyOopMaxMet', family.oopMax.met, family.oopMax.total);
	});
}

const UNCOVERED_RULE = {
	isCovered: false,
	copay: '0.00',
	coinsurancePct: '0.00',
	deductibleApplies: false,
};

export const ruleSchema = z
	.discriminatedUnion('isCovered', [
		z.object({ isCovered: z.literal(false) }),
		z.object({
			isCovered: z.literal(true),
			copay: money,
			coinsurancePct: percent,
			deductibleApplies: z.boolean(),
		}),
	])
	.transform((rule) => (rule.isCovered ? rule : UNCOVERED_RULE));
