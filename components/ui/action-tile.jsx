import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';

/** A row of equal ActionTiles, which becomes two columns with large text. */
export function ActionTileRow({ children }) {
	return <View className="flex-row flex-wrap gap-2">{children}</View>;
}

export function ActionTile({ icon, label, labelClassName, ...props }) {
	const isLargeText = useIsLargeText();

	return (
		<Card
			className={cn(
				'grow items-center gap-1 px-0 py-2.5',
				isLargeText ? 'basis-2/5' : 'basis-0',
				props.disabled && 'opacity-40',
			)}
			{...props}
		>
			<Icon name={icon} size={22} color="link" />
			<Text className={cn('text-center font-semibold text-xs tracking-[-0.2px]', labelClassName)}>
				{label}
			</Text>
		</Card>
	);
}
