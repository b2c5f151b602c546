import { Stack } from 'expo-router';
import { Platform, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useThemeColors } from '@/hooks/useThemeColors';

// The native header has a fixed height, and does not limit the width of a custom title.
const MAX_TITLE_FONT_SCALE = 1.15;
const BACK_BUTTON_WIDTH = 72;
// Two 44 pt buttons. iOS adds the bar's margins and, since version 26, a capsule around them.
const ACTIONS_WIDTH = Platform.select({ ios: 124, default: 88 });

/** Returns the `screenOptions` that every native stack shares. */
export function useStackOptions() {
	const colors = useThemeColors();

	return {
		title: '',
		headerShadowVisible: false,
		headerTintColor: colors.link,
		headerBackButtonDisplayMode: 'minimal',
	};
}

/** Sets the current screen's native header. `actions` are at most two IconButtons. */
export function StackHeader({ title = '', subtitle, actions }) {
	const maxWidth = useWindowDimensions().width - BACK_BUTTON_WIDTH - (actions ? ACTIONS_WIDTH : 0);

	return (
		<Stack.Screen
			options={{
				title,
				headerTitle: () => <HeaderTitle title={title} subtitle={subtitle} maxWidth={maxWidth} />,
				headerRight: actions ? () => <View className="flex-row">{actions}</View> : undefined,
			}}
		/>
	);
}

function HeaderTitle({ title, subtitle, maxWidth }) {
	const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_TITLE_FONT_SCALE };

	return (
		<View className="ios:items-center" style={{ maxWidth }}>
			{title ? (
				<Text variant="rowTitle" role="heading" className="narrow:text-md" {...lineProps}>
					{title}
				</Text>
			) : null}
			{subtitle ? (
				<Text variant="note" className="narrow:text-xs" {...lineProps}>
					{subtitle}
				</Text>
			) : null}
		</View>
	);
}
