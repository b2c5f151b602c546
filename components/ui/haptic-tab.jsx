import { selectionAsync } from 'expo-haptics';
import { PlatformPressable } from 'expo-router/react-navigation';

export function HapticTab({ onPress, ...props }) {
	function handlePress(event) {
		selectionAsync();
		onPress(event);
	}

	return <PlatformPressable {...props} pressOpacity={0.5} onPress={handlePress} />;
}
