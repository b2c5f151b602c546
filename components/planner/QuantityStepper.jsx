import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { reportFailedSave } from '@/components/status/reportFailedSave';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { MAX_QUANTITY } from '@/lib/plannerItems';
import { setPlannerQuantity } from '@/stores/planner';

export function QuantityStepper({ item, className }) {
	const { quantity, serviceLabel } = item;

	function changeQuantity(nextQuantity) {
		selectionAsync();
		setPlannerQuantity(item, nextQuantity).catch(reportFailedSave);
	}

	return (
		<View className={cn('flex-row items-center rounded-xl', className)}>
			<IconButton
				icon="remove"
				size={20}
				label={`Decrease quantity of ${serviceLabel}`}
				disabled={quantity <= 1}
				onPress={() => changeQuantity(quantity - 1)}
			/>
			<Text
				variant="rowTitle"
				aria-label={`Quantity: ${quantity}`}
				aria-live="polite"
				className="min-w-6 text-center"
			>
				{quantity}
			</Text>
			<IconButton
				icon="add"
				size={20}
				label={`Increase quantity of ${serviceLabel}`}
				disabled={quantity >= MAX_QUANTITY}
				onPress={() => changeQuantity(quantity + 1)}
			/>
		</View>
	);
}
