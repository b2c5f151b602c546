import { z } from 'zod';

import { formatShortMoney } from '@/lib/format';
import { parseMoney, parsePercent } from '@/lib/parseAmount';

const MAX_AMOUNT = 1_000_000;

const money = z
	.string()
	.transform(parseMoney)
	.pipe(
		z
			.string('Enter dollars and cents, like 25 or 1,500.00.')
			.refine(
				(amount) => Number(amount) <= MAX_AMOUNT,
				`Enter ${formatShortMoney(MAX_AMOUNT)} or less.`,
			),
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

export const amountsSchema = z.object({
	coverageType: z.enum(['self', 'family']),
	deductibleMet: optionalMoney,
	deductibleTotal: optionalMoney,
	familyDeductibleMet: optionalMoney,
	familyOopMaxMet: optionalMoney,
	oopMaxMet: optionalMoney,
	oopMaxTotal: optionalMoney,
});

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
