import { z } from 'zod';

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
	quote: z.looseObject({ averagePrice: z.string() }).nullable(),
	estimate: z.looseObject(costFields).nullable(),
};

const providerCost = z.looseObject({
	...estimateFields,
	service: z.looseObject({ label: z.string() }),
	asOf: timestamp,
});

const bookmarkFields = { id: z.string(), title: z.string(), createdAt: timestamp };

export const storedBookmarkSchema = z.discriminatedUnion('target', [
	z.object({
		...bookmarkFields,
		target: z.literal('provider'),
		providerId: z.string(),
		serviceCode: z.string().nullable(),
		snapshot: z.looseObject({
			...snapshotFields,
			provider: z.looseObject(providerFields),
			cost: providerCost.nullable(),
		}),
	}),
	z.object({
		...bookmarkFields,
		target: z.literal('search'),
		search: z.looseObject({ kind: z.string(), term: z.string() }),
		snapshot: z
			.object({
				...snapshotFields,
				items: z.array(z.looseObject({ ...providerFields, ...estimateFields })),
				summary: z.looseObject({ label: z.string() }),
			})
			.nullable(),
	}),
]);
