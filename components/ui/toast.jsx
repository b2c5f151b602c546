import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { OVERLAY_SHADOW } from '@/constants/shadows';

function ToastMessage({ message, icon, iconColor }) {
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
			<Text className="shrink font-medium">{message}</Text>
		</View>
	);
}

const TOAST_CONFIG = {
	success: ({ text1 }) => (
		<ToastMessage message={text1} icon="checkmark-circle" iconColor="success" />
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
