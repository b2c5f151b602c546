import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/useThemeColors';
import { cn } from '@/lib/cn';

const buttonVariants = cva('flex-row items-center justify-center gap-2 active:opacity-70', {
	variants: {
		variant: {
			primary: 'bg-primary',
			secondary: 'bg-accent',
			outline: 'border border-muted-foreground',
			destructive: 'bg-destructive-fill',
		},
		size: {
			regular: 'min-h-[50px] rounded-xl px-[22px] py-2',
			small: 'min-h-9 rounded-lg px-3.5 py-1',
		},
	},
});

const CONTENT_COLORS = {
	primary: 'primary-foreground',
	secondary: 'link',
	outline: 'foreground',
	destructive: 'primary-foreground',
};

/** `icon` is an Ionicons name; `leading` is any other element to show before the label. */
export function Button({
	label,
	variant = 'primary',
	size = 'regular',
	icon,
	leading,
	isLoading = false,
	disabled = false,
	className,
	...props
}) {
	const colorName = CONTENT_COLORS[variant];
	const color = useThemeColors()[colorName];
	const mark = icon ? <Icon name={icon} color={colorName} /> : leading;

	return (
		<Pressable
			role="button"
			aria-busy={isLoading}
			disabled={disabled || isLoading}
			hitSlop={4}
			className={cn(buttonVariants({ variant, size }), disabled && 'opacity-40', className)}
			{...props}
		>
			{isLoading ? <ActivityIndicator color={color} /> : mark}
			<Text
				variant="rowTitle"
				className={cn('shrink text-center', size === 'small' && 'text-md')}
				style={{ color }}
			>
				{label}
			</Text>
		</Pressable>
	);
}
