import { z } from 'zod/v3';

import { SORT_LABELS } from '@/constants/search';
import { searchSchema } from '@/schemas/search';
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
		search: searchSchema,
		sort: z.enum(Object.keys(SORT_LABELS)),
		filters: z.record(z.union([z.string(), z.number(), z.boolean()]).nullable()),
		snapshot: z
			.object({
				...snapshotFields,
				items: z.array(z.object({ ...providerFields, ...estimateFields }).passthrough()),
				summary: z.object({ label: z.string() }).passthrough(),
			})
			.nullable(),
	}),
]);
