import { useShallow } from 'zustand/react/shallow';

import { getItemKey, MAX_PLANNER_ITEM_COUNT } from '@/lib/plannerItems';
import { removePlannerBalances } from '@/lib/snapshots';
import { storedPlannerItemSchema, storedPlannerSnapshotSchema } from '@/schemas/storedPlanner';
import { createUserStore } from '@/stores/createUserStore';

/** Holds each PlannerItem, with its `position`, under its key. */
export const usePlannerStore = createUserStore({
	name: 'planner',
	version: 1,
	schema: storedPlannerItemSchema,
});

/** Holds the latest estimate of the items as the entry `current`. */
export const usePlannerSnapshotStore = createUserStore({
	name: 'plannerSnapshot',
	version: 1,
	schema: storedPlannerSnapshotSchema,
	isCache: true,
});

const selectItems = (state) =>
	Object.values(state.entries).sort((first, second) => first.position - second.position);

function saveItem(item) {
	return usePlannerStore.getState().saveEntry(getItemKey(item), item);
}

/** Returns the planner's items in order. */
export function usePlannerItems() {
	return usePlannerStore(useShallow(selectItems));
}

/**
 * Adds `item` at its own `position` if it has one, and otherwise last.
 * @returns {Promise<boolean>} False if MAX_PLANNER_ITEM_COUNT refused it.
 */
export async function addPlannerItem(item) {
	const items = selectItems(usePlannerStore.getState());
	if (items.length >= MAX_PLANNER_ITEM_COUNT) {
		return false;
	}
	const lastPosition = items.at(-1)?.position ?? -1;
	await saveItem({ ...item, position: item.position ?? lastPosition + 1 });
	return true;
}

/** Sets how many times the member gets the service of `item`. */
export function setPlannerQuantity(item, quantity) {
	return saveItem({ ...item, quantity });
}

/** Moves the item at `fromIndex` to `toIndex`. */
export function movePlannerItem(fromIndex, toIndex) {
	const items = selectItems(usePlannerStore.getState());
	const [movedItem] = items.splice(fromIndex, 1);
	items.splice(toIndex, 0, movedItem);
	return Promise.all(items.map((item, position) => saveItem({ ...item, position })));
}

/** Removes `item` from the planner. */
export function removePlannerItem(item) {
	return usePlannerStore.getState().removeEntry(getItemKey(item));
}

/** Removes the balances from the stored estimate, and keeps its costs. */
export async function removePlannerBenefits() {
	const { entries, saveEntry } = usePlannerSnapshotStore.getState();
	if (entries.current) {
		await saveEntry('current', removePlannerBalances(entries.current));
	}
}
