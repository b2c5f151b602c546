import { z } from 'zod/v3';

import { costFields, snapshotFields, timestamp } from '@/schemas/storedSnapshot';

const providerFields = {
	id: z.string(),
	name: z.string(),
	type: z.enum(['doctor', 'facility']),
	specialties: z.array(z.string()),
	languages: z.array(z.string()),
	phone: z.string().nullable(),
	rating: z.number().nullable(),
};

const estimateFields = {
	quote: z.object({ averagePrice: z.string() }).passthrough().nullable(),
	estimate: z.object(costFields).passthrough().nullable(),
};

const providerCost = z
	.object({
		...estimateFields,
		service: z.object({ label: z.string() }).passthrough(),
		asOf: timestamp,
	})
	.passthrough();

const bookmarkFields = { id: z.string(), title: z.string(), createdAt: timestamp };

export const storedBookmarkSchema = z.discriminatedUnion('target', [
	z.object({
		...bookmarkFields,
		target: z.literal('provider'),
		providerId: z.string(),
		serviceCode: z.string().nullable(),
		snapshot: z
			.object({
				...snapshotFields,
				provider: z.object(providerFields).passthrough(),
				cost: providerCost.nullable(),
			})
			.passthrough(),
	}),
	z.object({
		...bookmarkFields,
		target: z.literal('search'),
		search: z.object({ kind: z.string(), term: z.string() }).passthrough(),
		snapshot: z
			.object({
				...snapshotFields,
				items: z.array(z.object({ ...providerFields, ...estimateFields }).passthrough()),
				summary: z.object({ label: z.string() }).passthrough(),
			})
			.nullable(),
	}),
]);
