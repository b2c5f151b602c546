import { z } from 'zod';

import { MAX_QUANTITY } from '@/lib/plannerItems';
import { costFields, snapshotFields, timestamp } from '@/schemas/storedSnapshot';

export const storedPlannerItemSchema = z.object({
	providerId: z.string(),
	providerName: z.string(),
	serviceCode: z.string(),
	serviceLabel: z.string(),
	isPreventive: z.boolean(),
	quantity: z.int().min(1).max(MAX_QUANTITY),
	position: z.int(),
});

const plannerEstimate = z.looseObject({
	...costFields,
	items: z.array(z.looseObject({ status: z.string() })),
});

export const storedPlannerSnapshotSchema = z.object({
	...snapshotFields,
	thisYear: plannerEstimate,
	afterReset: plannerEstimate,
	resetsOn: z.iso.date(),
	asOf: timestamp,
	isStale: z.boolean(),
});
