import { Modal, Platform, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenBody } from '@/components/ui/screen-body';
import { Text } from '@/components/ui/text';
import { ToastHost } from '@/components/ui/toast';

/**
 * A native page sheet. `onClose` also handles the iOS swipe and the Android back button.
 * `children` are mounted only while it is open, so a form inside starts from its defaults each time.
 */
export function PageSheet({ isOpen, title, onClose, children }) {
	const isMotionReduced = useReducedMotion();
	const insets = useSafeAreaInsets();
	// An iOS sheet starts below the status bar; on Android it fills the screen.
	const topInset = Platform.OS === 'ios' ? 0 : insets.top;

	return (
		<Modal
			visible={isOpen}
			presentationStyle="pageSheet"
			animationType={isMotionReduced ? 'none' : 'slide'}
			onRequestClose={onClose}
		>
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
			{/* A native modal covers the root layout's toasts. */}
			<ToastHost />
		</Modal>
	);
}

/** The content of a PageSheet. Its props go to ScreenBody. */
export function PageSheetBody(props) {
	const insets = useSafeAreaInsets();

	return <ScreenBody bottomInset={insets.bottom} {...props} />;
}
