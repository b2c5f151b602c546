import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** The tinted square that leads a row. It holds an `icon`, or a short `label` such as an initial. */
export function IconTile({ icon, label, className }) {
	return (
		<View
			aria-hidden
			className={cn('h-9 w-9 items-center justify-center rounded-lg bg-accent', className)}
		>
			{icon ? (
				<Icon name={icon} color="link" />
			) : (
				<Text className="font-bold text-link" allowFontScaling={false}>
					{label}
				</Text>
			)}
		</View>
	);
}
