import Ionicons from '@expo/vector-icons/Ionicons';

import { useThemeColors } from '@/hooks/useThemeColors';

/** A decorative Ionicons glyph. `color` is a palette name. */
export function Icon({ name, size = 20, color = 'muted-foreground' }) {
	const colors = useThemeColors();

	return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
