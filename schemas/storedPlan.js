import { z } from 'zod';

export const storedLinkSchema = z.object({
	id: z.string(),
	insurerId: z.string(),
	insurerName: z.string(),
	planId: z.string().nullable(),
	planName: z.string().nullable(),
	memberIdLast4: z.string().nullable(),
	planYear: z.number(),
	hasActiveCoverage: z.boolean(),
	status: z.enum(['linked', 'expired']),
});

const money = z.string().nullable();
const accumulator = z.looseObject({ total: money, met: money, remaining: money });
const accumulators = z.object({ deductible: accumulator, oopMax: accumulator });

export const storedBenefitsSchema = z.looseObject({
	resetsOn: z.iso.date(),
	fetchedAt: z.iso.datetime({ offset: true }),
	member: accumulators,
	family: accumulators,
	rules: z.array(z.looseObject({ category: z.string() })),
});
