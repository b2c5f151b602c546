import { View } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';
import { cn } from '@/lib/cn';

/**
 * A decorative bar divided in proportion to `segments`, each `{ value, color }`:
 * a number or decimal string, and a palette name that no other segment has.
 */
export function SegmentedBar({ segments, className }) {
	const colors = useThemeColors();
	const visibleSegments = segments.filter(({ value }) => Number(value) > 0);

	return (
		<View
			aria-hidden
			className={cn(
				'h-2 flex-row gap-0.5 overflow-hidden rounded',
				visibleSegments.length === 0 && 'bg-track',
				className,
			)}
		>
			{visibleSegments.map(({ value, color }) => (
				<View
					key={color}
					className="min-w-1"
					style={{ flexGrow: Number(value), backgroundColor: colors[color] }}
				/>
			))}
		</View>
	);
}
