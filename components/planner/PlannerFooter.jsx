import { router } from 'expo-router';
import { View } from 'react-native';

import { addToPlanner } from '@/components/planner/plannerActions';
import { QuantityStepper } from '@/components/planner/QuantityStepper';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { usePlannerEstimate } from '@/hooks/usePlannerEstimate';
import { buildPlannerItem, getItemKey } from '@/lib/plannerItems';
import { usePlannerItems, usePlannerStore } from '@/stores/planner';

/** "Add to planner", which becomes the item's quantity and a link once it is added. */
export function PlannerFooter({ provider, service }) {
	const newItem = buildPlannerItem(provider, service);
	const plannedItem = usePlannerStore((state) => state.entries[getItemKey(newItem)]);

	if (plannedItem) {
		return <PlannedItemControls item={plannedItem} />;
	}
	return (
		<Button
			variant="secondary"
			icon="add"
			label="Add to planner"
			onPress={() => addToPlanner(newItem)}
		/>
	);
}

function PlannedItemControls({ item }) {
	// Stores the new total now, so that the Planner has it if it is next opened offline.
	usePlannerEstimate(usePlannerItems());

	return (
		<>
			<Text variant="note" aria-live="polite">
				In your planner. How many will you need?
			</Text>
			<View className="flex-row flex-wrap gap-2">
				<QuantityStepper item={item} className="min-h-[50px] bg-card" />
				<Button
					label="View planner"
					className="grow px-3"
					onPress={() => router.dismissTo('/planner')}
				/>
			</View>
		</>
	);
}
