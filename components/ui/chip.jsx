import { selectionAsync } from 'expo-haptics';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

const HIT_SLOP = { top: 5, bottom: 5 };

export function Chip({
	label,
	icon,
	trailingIcon,
	isSelected = false,
	onPress,
	className,
	...props
}) {
	const iconColor = isSelected ? 'link' : 'foreground';

	function handlePress() {
		selectionAsync();
		onPress();
	}

	return (
		<Pressable
			role="button"
			aria-selected={isSelected}
			hitSlop={HIT_SLOP}
			onPress={handlePress}
			className={cn(
				'min-h-[34px] flex-row items-center gap-1.5 rounded-2xl px-3 py-1 active:opacity-60',
				isSelected ? 'bg-accent' : 'bg-card',
				props.disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			{icon && <Icon name={icon} size={15} color={iconColor} />}
			{label && (
				<Text
					className={cn('shrink font-medium text-md narrow:text-sm', isSelected && 'text-link')}
				>
					{label}
				</Text>
			)}
			{trailingIcon && <Icon name={trailingIcon} size={14} color={iconColor} />}
		</Pressable>
	);
}
