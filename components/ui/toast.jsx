import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { OVERLAY_SHADOW } from '@/constants/shadows';

const UNDO_TIMEOUT_MS = 8000;

function ToastMessage({ message, icon, iconColor, action }) {
	// The library renders its default type off screen before the first toast.
	if (!message) {
		return null;
	}
	return (
		<View
			className="mx-4 flex-row items-center gap-2.5 self-stretch rounded-xl bg-raised px-4 py-3"
			style={OVERLAY_SHADOW}
		>
			<Icon name={icon} size={22} color={iconColor} />
			<Text className="shrink grow font-medium">{message}</Text>
			{action}
		</View>
	);
}

const TOAST_CONFIG = {
	success: ({ text1 }) => (
		<ToastMessage message={text1} icon="checkmark-circle" iconColor="success" />
	),
	// A hidden toast stays mounted, where a screen reader could still reach its button.
	undo: ({ text1, isVisible, props }) => (
		<ToastMessage
			message={text1}
			icon="trash-outline"
			action={isVisible && <Button label="Undo" size="small" onPress={props.onUndo} />}
		/>
	),
	error: ({ text1 }) => (
		<ToastMessage message={text1} icon="alert-circle" iconColor="destructive" />
	),
};

/** Renders toasts. The most recently mounted host receives them. */
export function ToastHost() {
	const insets = useSafeAreaInsets();

	return <Toast config={TOAST_CONFIG} topOffset={insets.top + 12} />;
}

/**
 * Shows `message` briefly and announces it to screen readers.
 * @param {string} message
 * @param {'success' | 'error'} [type]
 */
export function showToast(message, type = 'success') {
	Toast.show({ type, text1: message });
	AccessibilityInfo.announceForAccessibility(message);
}

/** Reports a deletion with `message`, and offers a button that calls `undo`. */
export function showUndoToast(message, undo) {
	function onUndo() {
		Toast.hide();
		undo();
	}

	Toast.show({ type: 'undo', text1: message, visibilityTime: UNDO_TIMEOUT_MS, props: { onUndo } });
	AccessibilityInfo.announceForAccessibility(`${message} Undo is at the top of the screen.`);
}
