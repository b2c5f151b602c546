import { View } from 'react-native';

import { removeFromPlanner } from '@/components/planner/plannerActions';
import { QuantityStepper } from '@/components/planner/QuantityStepper';
import { reportFailedSave } from '@/components/status/reportFailedSave';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { movePlannerItem } from '@/stores/planner';

export function PlannerEditRow({ item, index, isLast }) {
	const { serviceLabel, providerName } = item;
	const moveItem = (toIndex) => movePlannerItem(index, toIndex).catch(reportFailedSave);

	return (
		<View>
			<ListRow
				title={serviceLabel}
				subtitle={providerName}
				leading={<IconTile label={index + 1} />}
			/>
			<View className="flex-row flex-wrap items-center pb-3 pl-4 pr-1.5">
				<QuantityStepper item={item} className="mr-auto bg-background" />
				<IconButton
					icon="arrow-up"
					size={20}
					label={`Move ${serviceLabel} earlier`}
					disabled={index === 0}
					onPress={() => moveItem(index - 1)}
				/>
				<IconButton
					icon="arrow-down"
					size={20}
					label={`Move ${serviceLabel} later`}
					disabled={isLast}
					onPress={() => moveItem(index + 1)}
				/>
				<IconButton
					icon="trash-outline"
					size={20}
					color="destructive"
					label={`Remove ${serviceLabel}`}
					onPress={() => removeFromPlanner(item)}
				/>
			</View>
		</View>
	);
}
