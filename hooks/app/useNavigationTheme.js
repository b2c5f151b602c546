import { useIsDark } from '@/hooks/useIsDark';
import { useThemeColors } from '@/hooks/useThemeColors';

const NAVIGATION_FONTS = {
	regular: { fontFamily: 'Inter_400Regular', fontWeight: 'normal' },
	medium: { fontFamily: 'Inter_500Medium', fontWeight: 'normal' },
	bold: { fontFamily: 'Inter_600SemiBold', fontWeight: 'normal' },
	heavy: { fontFamily: 'Inter_700Bold', fontWeight: 'normal' },
};

/** Returns the theme of the stack headers and the tab bar. */
export function useNavigationTheme() {
	const colors = useThemeColors();
	const isDark = useIsDark();

	return {
		dark: isDark,
		fonts: NAVIGATION_FONTS,
		colors: {
			primary: colors.link,
			background: colors.background,
			card: colors.background,
			text: colors.foreground,
			border: colors.border,
			notification: colors['destructive-fill'],
		},
	};
}
