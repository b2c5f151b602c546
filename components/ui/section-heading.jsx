import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';

/** `action` is an optional element at the right, usually a small TextLink. */
export function SectionHeading({ title, action, className }) {
	const isLargeText = useIsLargeText();

	return (
		<View
			className={cn(
				'mt-1 flex-row items-center justify-between gap-x-3',
				isLargeText && 'flex-wrap',
				className,
			)}
		>
			<Text variant="rowTitle" role="heading" className="shrink">
				{title}
			</Text>
			{action}
		</View>
	);
}
