import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';

/**
 * The container of every route. `variant` names what already covers a safe area: the native
 * header ('stack'), the tab bar ('tab') or nothing ('full'). `title` is a pinned large title with
 * an optional `action` beside it, and `header` is any other pinned element.
 * Other props go to ScreenBody.
 */
export function Screen({ variant = 'stack', title, action, header, ...props }) {
	const insets = useSafeAreaInsets();

	return (
		<View
			className="flex-1 bg-background"
			style={{ paddingTop: variant === 'stack' ? 0 : insets.top }}
		>
			{title ? (
				<View className="mt-1 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3 px-4">
					<Text variant="title" className="shrink py-1">
						{title}
					</Text>
					{action}
				</View>
			) : null}
			{header}
			<ScreenBody bottomInset={variant === 'tab' ? 0 : insets.bottom} {...props} />
		</View>
	);
}
