import * as Progress from '@rn-primitives/progress';
import { View } from 'react-native';

import { SegmentedBar } from '@/components/ui/segmented-bar';
import { Text } from '@/components/ui/text';

/** A labelled bar that is filled to `value` of `max`. Both are numbers or decimal strings. */
export function ProgressMeter({ label, valueLabel, caption, value, max }) {
	// A limit of zero is already met.
	const percent = Number(max) > 0 ? Math.min(100, (Number(value) / Number(max)) * 100) : 100;
	const segments = [
		{ value: percent, color: 'chart-copay' },
		{ value: 100 - percent, color: 'track' },
	];

	return (
		<View className="gap-1.5">
			<View className="flex-row flex-wrap justify-between gap-x-3">
				<Text variant="strong">{label}</Text>
				<Text variant="strong">{valueLabel}</Text>
			</View>
			<Progress.Root accessible aria-label={label} value={Math.round(percent)}>
				<SegmentedBar segments={segments} />
			</Progress.Root>
			{caption ? <Text variant="note">{caption}</Text> : null}
		</View>
	);
}
