import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenBody } from '@/components/ui/screen-body';
import { SheetModal, SheetOverlay, useIsInSheet } from '@/components/ui/sheet-layers';
import { Text } from '@/components/ui/text';

/**
 * A page sheet. `onClose` also handles the iOS swipe and the Android back button.
 * `children` are mounted only while it is open, so a form inside starts from its defaults each time.
 */
export function PageSheet({ isOpen, title, onClose, children }) {
	const Container = useIsInSheet() ? SheetOverlay : SheetModal;
	const insets = useSafeAreaInsets();
	// An iOS sheet starts below the status bar; on Android it fills the screen.
	const topInset = Platform.OS === 'ios' ? 0 : insets.top;

	return (
		<Container isOpen={isOpen} onClose={onClose}>
			<View className="flex-1 bg-background" style={{ paddingTop: topInset }}>
				<View className="flex-row items-center justify-between gap-3 pb-1 pl-4 pr-2 pt-2.5">
					<Text variant="heading" className="shrink">
						{title}
					</Text>
					<IconButton
						icon="close-circle"
						label="Close"
						size={30}
						color="muted-foreground"
						onPress={onClose}
					/>
				</View>
				{children}
			</View>
		</Container>
	);
}

/** The content of a PageSheet. Its props go to ScreenBody. */
export function PageSheetBody(props) {
	const insets = useSafeAreaInsets();

	return <ScreenBody bottomInset={insets.bottom} {...props} />;
}
