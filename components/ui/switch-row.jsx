import * as Switch from '@rn-primitives/switch';
import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { CONTROL_SHADOW } from '@/constants/shadows';
import { cn } from '@/lib/cn';

/** A row that toggles wherever it is pressed. */
export function SwitchRow({ title, subtitle, isChecked, onChange }) {
	function handleChange(nextIsChecked) {
		selectionAsync();
		onChange(nextIsChecked);
	}

	const track = (
		<View
			className={cn('w-[51px] rounded-full p-0.5', isChecked ? 'items-end bg-primary' : 'bg-track')}
		>
			<Switch.Thumb
				className="h-[27px] w-[27px] rounded-full bg-primary-foreground"
				style={CONTROL_SHADOW}
			/>
		</View>
	);

	return (
		<Switch.Root
			aria-label={title}
			checked={isChecked}
			onCheckedChange={handleChange}
			className="active:opacity-70"
		>
			<ListRow title={title} subtitle={subtitle} trailing={track} />
		</Switch.Root>
	);
}
