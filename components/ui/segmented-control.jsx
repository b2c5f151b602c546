import * as RadioGroup from '@rn-primitives/radio-group';
import { selectionAsync } from 'expo-haptics';

import { Text } from '@/components/ui/text';
import { CONTROL_SHADOW } from '@/constants/shadows';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';

const HIT_SLOP = { top: 4, bottom: 4 };

/**
 * A single choice among `options`, each `{ value, label }`. Screen readers announce `label`.
 * The primitive takes string values, so options are identified to it by their labels.
 */
export function SegmentedControl({ label, options, value, onChange, disabled = false }) {
	const isLargeText = useIsLargeText();
	const selectedOption = options.find((option) => option.value === value);

	function handleChange(optionLabel) {
		selectionAsync();
		onChange(options.find((option) => option.label === optionLabel).value);
	}

	return (
		<RadioGroup.Root
			aria-label={label}
			value={selectedOption?.label ?? ''}
			onValueChange={handleChange}
			disabled={disabled}
			className={cn(
				'rounded-[12px] bg-card p-[3px]',
				!isLargeText && 'flex-row',
				disabled && 'opacity-40',
			)}
		>
			{options.map((option) => (
				<Segment
					key={option.label}
					label={option.label}
					isSelected={option === selectedOption}
					className={!isLargeText && 'flex-1'}
				/>
			))}
		</RadioGroup.Root>
	);
}

function Segment({ label, isSelected, className }) {
	return (
		<RadioGroup.Item
			value={label}
			hitSlop={HIT_SLOP}
			style={isSelected ? CONTROL_SHADOW : undefined}
			className={cn(
				'min-h-9 items-center justify-center rounded-[9px] p-1 active:opacity-60',
				isSelected && 'bg-raised',
				className,
			)}
		>
			<Text
				className={cn(
					'text-center text-md',
					isSelected ? 'font-semibold' : 'font-medium text-muted-foreground',
				)}
			>
				{label}
			</Text>
		</RadioGroup.Item>
	);
}
