import { z } from 'zod/v3';

import { MAX_QUANTITY } from '@/lib/plannerItems';
import { costFields, snapshotFields, timestamp } from '@/schemas/storedSnapshot';

export const storedPlannerItemSchema = z.object({
	providerId: z.string(),
	providerName: z.string(),
	serviceCode: z.string(),
	serviceLabel: z.string(),
	isPreventive: z.boolean(),
	quantity: z.number().int().min(1).max(MAX_QUANTITY),
	position: z.number().int(),
});

const plannerEstimate = z
	.object({
		...costFields,
		items: z.array(z.object({ status: z.string() }).passthrough()),
	})
	.passthrough();

export const storedPlannerSnapshotSchema = z.object({
	...snapshotFields,
	thisYear: plannerEstimate,
	afterReset: plannerEstimate,
	resetsOn: z.string().date(),
	asOf: timestamp,
	isStale: z.boolean(),
});
