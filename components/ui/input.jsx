import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { Icon } from '@/components/ui/icon';
import { MAX_FONT_SCALE } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/useThemeColors';
import { cn } from '@/lib/cn';

/** The input box of TextField and SearchField, with its `error` message below it. */
export function Input({ icon, trailing, error, onBlur, ...props }) {
	const colors = useThemeColors();
	const [isFocused, setIsFocused] = useState(false);

	function handleBlur(event) {
		setIsFocused(false);
		onBlur?.(event);
	}

	return (
		<View className="gap-2">
			<View
				className={cn(
					'flex-row items-center gap-2 rounded-xl border-2 border-card bg-card pl-3',
					isFocused && 'border-link',
					error && 'border-destructive',
				)}
			>
				{icon && <Icon name={icon} />}
				<TextInput
					className="min-h-11 min-w-0 flex-1 py-2 pr-3 font-normal text-[16px] text-foreground narrow:pr-1 narrow:text-[15px]"
					placeholderTextColor={colors['muted-foreground']}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					onFocus={() => setIsFocused(true)}
					onBlur={handleBlur}
					{...props}
				/>
				{trailing}
			</View>
			<FieldError message={error} />
		</View>
	);
}
