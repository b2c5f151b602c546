import { z } from 'zod/v3';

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
const accumulator = z.object({ total: money, met: money, remaining: money }).passthrough();
const accumulators = z.object({ deductible: accumulator, oopMax: accumulator });

export const storedBenefitsSchema = z
	.object({
		resetsOn: z.string().date(),
		fetchedAt: z.string().datetime({ offset: true }),
		member: accumulators,
		family: accumulators,
		rules: z.array(z.object({ category: z.string() }).passthrough()),
	})
	.passthrough();
