import { impactAsync } from 'expo-haptics';

import { reportFailedSave } from '@/components/status/reportFailedSave';
import { showToast } from '@/components/ui/toast';
import { MAX_PLANNER_ITEM_COUNT } from '@/lib/plannerItems';
import { addPlannerItem } from '@/stores/planner';

const LIMIT_MESSAGE = `Your planner holds up to ${MAX_PLANNER_ITEM_COUNT} services. Remove one to add this.`;

/** Adds the PlannerItem `item`, or tells the member why not. Returns whether it was added. */
export async function addToPlanner(item) {
	impactAsync();
	try {
		const isAdded = await addPlannerItem(item);
		if (!isAdded) {
			showToast(LIMIT_MESSAGE, 'error');
		}
		return isAdded;
	} catch {
		reportFailedSave();
		return false;
	}
}
