import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { cn } from '@/lib/cn';

export function Badge({ label, icon, tone = 'neutral', className }) {
	const { background, text, iconColor } = TONES[tone];

	return (
		<View
			className={cn(
				'max-w-full flex-row items-center gap-1 rounded-md px-2 py-[3px]',
				background,
				className,
			)}
		>
			{icon && <Icon name={icon} size={12} color={iconColor} />}
			<Text className={cn('shrink font-semibold text-xs', text)}>{label}</Text>
		</View>
	);
}
