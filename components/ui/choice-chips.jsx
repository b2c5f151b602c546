import { useRef } from 'react';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';

const SELECTED_CHIP_OFFSET = 96;

/** A single choice among `options`, each `{ value, label }`. It scrolls to the selected one. */
export function ChoiceChips({ options, value, onChange, disabled }) {
	const rowRef = useRef(null);

	function scrollToChip({ nativeEvent: { layout } }) {
		rowRef.current.scrollTo({ x: Math.max(0, layout.x - SELECTED_CHIP_OFFSET) });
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
					onLayout={(event) => option.value === value && scrollToChip(event)}
					onPress={() => onChange(option.value)}
				/>
			))}
		</ChipRow>
	);
}
