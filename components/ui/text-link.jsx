import { Pressable } from 'react-native';

import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** A text-only button. `hitSlop` extends its target to 44 pt without affecting layout. */
export function TextLink({ label, size = 'regular', className, ...props }) {
	return (
		<Pressable
			role="button"
			hitSlop={13}
			className={cn('active:opacity-50', props.disabled && 'opacity-40', className)}
			{...props}
		>
			<Text className={cn('font-medium text-link', size === 'small' && 'text-sm')}>{label}</Text>
		</Pressable>
	);
}
