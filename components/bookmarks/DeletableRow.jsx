import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

const DELETE_DISTANCE = 120;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function renderDeleteAction() {
	return (
		<View aria-hidden className="flex-1 items-end justify-center bg-destructive-fill">
			<View className="min-w-[84px] items-center gap-0.5 px-2">
				<Icon name="trash" color="primary-foreground" />
				<Text className="text-sm text-primary-foreground">Delete</Text>
			</View>
		</View>
	);
}

/** A ListRow that a swipe to the left, or a screen reader's Delete action, deletes. */
export function DeletableRow({ onDelete, ...rowProps }) {
	return (
		<Swipeable
			renderRightActions={renderDeleteAction}
			rightThreshold={DELETE_DISTANCE}
			overshootRight={false}
			onSwipeableOpen={onDelete}
		>
			<ListRow
				accessibilityActions={ACCESSIBILITY_ACTIONS}
				onAccessibilityAction={onDelete}
				{...rowProps}
			/>
		</Swipeable>
	);
}
