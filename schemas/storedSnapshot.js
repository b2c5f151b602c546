// The fields that stored bookmarks and the stored planner estimate have in common.
import { z } from 'zod/v3';

export const timestamp = z.string().datetime({ offset: true });

export const snapshotFields = {
	savedAt: timestamp,
	plan: z.object({ planId: z.string(), planYear: z.number() }),
};

export const costFields = {
	yourCost: z.string(),
	planPays: z.string(),
	alternatives: z.array(z.object({ yourCost: z.string() }).passthrough()),
};
