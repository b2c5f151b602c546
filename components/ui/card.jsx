import { Pressable, View } from 'react-native';

import { cn } from '@/lib/cn';

/** A padded surface. With `onPress` the whole card is a button. */
export function Card({ className, ...props }) {
	const cardClassName = cn('rounded-xl bg-card px-4 py-3.5', className);

	if (props.onPress) {
		return <Pressable role="button" className={cn(cardClassName, 'active:bg-border')} {...props} />;
	}
	return <View className={cardClassName} {...props} />;
}
