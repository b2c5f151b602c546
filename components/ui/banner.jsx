import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';

/** `action` is an optional element at the right, usually a small Button. */
export function Banner({
	title,
	message,
	icon = 'information-circle',
	tone = 'warning',
	action,
	className,
}) {
	const { background, text, iconColor } = TONES[tone];
	const isLargeText = useIsLargeText();

	return (
		<View
			className={cn(
				'gap-2.5 rounded-xl px-3.5 py-3',
				!isLargeText && 'flex-row items-center',
				background,
				className,
			)}
		>
			<View accessible role="alert" className="shrink grow flex-row items-center gap-2.5">
				<Icon name={icon} size={22} color={iconColor} />
				<View className="flex-1">
					{title ? (
						<Text className={cn('font-semibold text-md narrow:text-sm', text)}>{title}</Text>
					) : null}
					{message ? <Text className={cn('text-md narrow:text-sm', text)}>{message}</Text> : null}
				</View>
			</View>
			{action}
		</View>
	);
}
