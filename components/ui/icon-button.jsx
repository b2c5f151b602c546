import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { cn } from '@/lib/cn';

/** A 44 pt button without visible text. Screen readers announce `label`. */
export function IconButton({ icon, label, color = 'link', size = 24, className, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			className={cn(
				'h-11 w-11 items-center justify-center active:opacity-50',
				props.disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			<Icon name={icon} size={size} color={color} />
		</Pressable>
	);
}
