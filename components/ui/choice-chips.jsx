import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';

/** A single choice among `options`, each `{ value, label }`. It scrolls to the selected one. */
export function ChoiceChips({ options, value, onChange, disabled }) {
	const rowRef = useRef(null);
	const { width } = useWindowDimensions();

	function centerChip({ nativeEvent: { layout } }) {
		rowRef.current.scrollTo({ x: Math.max(0, layout.x + (layout.width - width) / 2) });
	}

	return (
		<ChipRow ref={rowRef}>
			{options.map((option) => (
				<Chip
					key={option.value}
					label={option.label}
					icon={option.value === value ? 'checkmark' : undefined}
					isSelected={option.value === value}
					disabled={disabled}
					onLayout={(event) => option.value === value && centerChip(event)}
					onPress={() => onChange(option.value)}
				/>
			))}
		</ChipRow>
	);
}
