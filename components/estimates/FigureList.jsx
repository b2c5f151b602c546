import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';

/** Rows of `{ label, value }`. A screen reader reads each pair as one element. */
export function FigureList({ figures }) {
	const isLargeText = useIsLargeText();

	return (
		<View className="gap-1.5">
			{figures.map(({ label, value }) => (
				<View
					key={label}
					accessible
					aria-label={`${label}: ${value}`}
					className={cn(!isLargeText && 'flex-row gap-3')}
				>
					<Text variant="muted" className={cn(!isLargeText && 'flex-1')}>
						{label}
					</Text>
					<Text variant="strong" className={cn(!isLargeText && 'max-w-[60%] text-right')}>
						{value}
					</Text>
				</View>
			))}
		</View>
	);
}
