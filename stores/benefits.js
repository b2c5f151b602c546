import { storedBenefitsSchema } from '@/schemas/storedPlan';
import { createUserStore } from '@/stores/createUserStore';

/** Holds the most recently fetched benefits as the entry `current`. */
export const useBenefitsStore = createUserStore({
	name: 'benefits',
	version: 1,
	schema: storedBenefitsSchema,
	isCache: true,
});
