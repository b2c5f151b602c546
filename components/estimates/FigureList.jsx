import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** Rows of `{ label, value }`. A screen reader reads each pair as one element. */
export function FigureList({ figures }) {
	return (
		<View className="gap-1.5">
			{figures.map(({ label, value }) => (
				<View
					key={label}
					accessible
					aria-label={`${label}: ${value}`}
					className="flex-row flex-wrap justify-between gap-x-3"
				>
					<Text variant="muted">{label}</Text>
					<Text variant="strong">{value}</Text>
				</View>
			))}
		</View>
	);
}
