import { selectionAsync } from 'expo-haptics';
import { PlatformPressable } from 'expo-router/react-navigation';

// The default padding truncates "Bookmarks" on a 320 pt screen.
const FULL_WIDTH = { paddingHorizontal: 0 };

export function HapticTab({ onPress, style, ...props }) {
	function handlePress(event) {
		selectionAsync();
		onPress(event);
	}

	return (
		<PlatformPressable
			{...props}
			style={[style, FULL_WIDTH]}
			pressOpacity={0.5}
			onPress={handlePress}
			// The navigator's unused handler would cancel a press that lasts over 500 ms.
			onLongPress={undefined}
		/>
	);
}
