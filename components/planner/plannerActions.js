import { impactAsync } from 'expo-haptics';

import { reportAddition } from '@/components/status/reportAddition';
import { reportFailedSave } from '@/components/status/reportFailedSave';
import { showUndoToast } from '@/components/ui/toast';
import { MAX_PLANNER_ITEM_COUNT } from '@/lib/plannerItems';
import { addPlannerItem, removePlannerItem } from '@/stores/planner';

const LIMIT_MESSAGE = `Your planner holds up to ${MAX_PLANNER_ITEM_COUNT} services. Remove one to add this.`;

/** Adds the PlannerItem `item`, or tells the member why not. Returns whether it was added. */
export function addToPlanner(item) {
	impactAsync();
	return reportAddition(addPlannerItem(item), LIMIT_MESSAGE);
}

/** Removes `item`, and offers to restore it at its position. */
export function removeFromPlanner(item) {
	return removePlannerItem(item)
		.then(() => showUndoToast('Removed from your planner.', () => addToPlanner(item)))
		.catch(reportFailedSave);
}
