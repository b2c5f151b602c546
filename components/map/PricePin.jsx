import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { PIN_SHADOW } from '@/constants/shadows';
import { cn } from '@/lib/cn';

/** A pill-shaped map marker. The padding keeps its shadow inside the marker's bitmap. */
export function PricePin({ label, isSelected = false, isLowPrice = false }) {
	return (
		<View className="p-[7px]">
			<View
				style={PIN_SHADOW}
				className={cn(
					'rounded-full',
					isSelected ? 'bg-primary px-3 py-2' : 'bg-raised px-2.5 py-1.5',
				)}
			>
				<Text
					allowFontScaling={false}
					numberOfLines={1}
					className={cn(
						'font-bold text-md',
						isLowPrice && 'text-success',
						isSelected && 'text-lg text-primary-foreground',
					)}
				>
					{label}
				</Text>
			</View>
		</View>
	);
}

/** Replaces a PricePin that has no room for its label at the current zoom. */
export function DotPin({ isLowPrice }) {
	return (
		<View className="p-2">
			<View
				style={PIN_SHADOW}
				className={cn(
					'h-3 w-3 rounded-full border-2 border-raised',
					isLowPrice ? 'bg-success' : 'bg-muted-foreground',
				)}
			/>
		</View>
	);
}
