import { useState } from 'react';

import { invalidatePlanQueries } from '@/api/queryClient';
import { AddServiceSheet } from '@/components/planner/AddServiceSheet';
import { Planner } from '@/components/planner/Planner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { usePlannerItems } from '@/stores/planner';

export default function PlannerScreen() {
	const items = usePlannerItems();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const openSheet = () => setIsSheetOpen(true);
	const addButton = (
		<IconButton
			icon="add-circle"
			label="Add a service"
			size={30}
			className="-mr-1.5"
			onPress={openSheet}
		/>
	);

	return (
		<Screen variant="tab" title="Planner" action={addButton} onRefresh={invalidatePlanQueries}>
			{items.length > 0 ? (
				<Planner items={items} />
			) : (
				<EmptyState
					icon="calendar-outline"
					title="Nothing planned yet."
					message="Add the care you expect, and see one total that counts your deductible once."
				>
					<Button label="Add your first service" onPress={openSheet} />
				</EmptyState>
			)}
			<AddServiceSheet items={items} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
		</Screen>
	);
}
