import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { cn } from '@/lib/cn';

const MARGIN = 16;

/** The scrolling content and pinned `footer` of a Screen or PageSheet, kept above the keyboard. */
export function ScreenBody({
	bottomInset,
	isScrollable = true,
	onRefresh,
	footer,
	className,
	children,
}) {
	const refreshControl = usePullToRefresh(onRefresh);
	const windowHeight = useWindowDimensions().height;
	const [bottomEdge, setBottomEdge] = useState(windowHeight);

	return (
		<KeyboardAvoidingView
			behavior="padding"
			className="flex-1"
			onLayout={({ nativeEvent: { layout } }) => setBottomEdge(layout.y + layout.height)}
			// The layout is relative to the parent, which starts below a header or a sheet's top gap.
			keyboardVerticalOffset={windowHeight - bottomEdge}
		>
			{isScrollable ? (
				<ScrollView
					contentContainerClassName="grow"
					keyboardShouldPersistTaps="handled"
					refreshControl={refreshControl}
				>
					<View
						className={cn('grow gap-3 px-4 pt-1', className)}
						style={{ paddingBottom: footer ? MARGIN : MARGIN + bottomInset }}
					>
						{children}
					</View>
				</ScrollView>
			) : (
				<View className={cn('flex-1', className)}>{children}</View>
			)}
			{footer ? (
				<View
					className="gap-2.5 px-4 pt-2"
					style={{ paddingBottom: Math.max(bottomInset, MARGIN) }}
				>
					{footer}
				</View>
			) : null}
		</KeyboardAvoidingView>
	);
}
