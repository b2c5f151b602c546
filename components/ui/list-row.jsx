import { cva } from 'class-variance-authority';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';

const titleVariants = cva('font-medium', {
	variants: { tone: { link: 'text-link', destructive: 'text-destructive' } },
});

/**
 * One row of a ListGroup. `amount` (bold) and `value` (muted) are right-aligned text;
 * `leading` and `trailing` are elements; `children` render below the subtitle.
 */
export function ListRow({
	title,
	subtitle,
	amount,
	value,
	leading,
	trailing,
	tone,
	hasChevron = false,
	children,
	className,
	...props
}) {
	const isLargeText = useIsLargeText();
	const Container = props.onPress ? Pressable : View;

	return (
		<Container
			role={props.onPress ? 'button' : undefined}
			className={cn(
				'min-h-12 flex-row items-center gap-2.5 bg-card py-2.5 pl-4 pr-3.5',
				props.onPress && 'active:bg-border',
				props.disabled && 'opacity-50',
				className,
			)}
			{...props}
		>
			{leading}
			<View className={cn('flex-1', !isLargeText && 'flex-row items-center gap-2.5')}>
				<View className="shrink grow">
					<Text className={titleVariants({ tone })}>{title}</Text>
					{subtitle ? <Text variant="note">{subtitle}</Text> : null}
					{children}
				</View>
				{amount ? <Text variant="strong">{amount}</Text> : null}
				{value ? <Text variant="muted">{value}</Text> : null}
			</View>
			{trailing}
			{hasChevron && <Icon name="chevron-forward" size={18} />}
		</Container>
	);
}
