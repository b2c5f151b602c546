import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** An icon, a sentence and the next actions (`children`), centered in the remaining space. */
export function EmptyState({ icon, title, message, isCompact = false, className, children }) {
	return (
		<View className={cn('grow items-center justify-center gap-3 px-4 py-6', className)}>
			<View className="h-[76px] w-[76px] items-center justify-center rounded-2xl bg-accent">
				<Icon name={icon} size={36} color="link" />
			</View>
			<View className="max-w-[300px] gap-2">
				<Text variant={isCompact ? 'rowTitle' : 'heading'} className="text-center">
					{title}
				</Text>
				{message ? (
					<Text variant="muted" className="text-center">
						{message}
					</Text>
				) : null}
			</View>
			{children}
		</View>
	);
}
