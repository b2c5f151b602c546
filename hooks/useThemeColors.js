import palette from '@/constants/palette.json';
import { useIsDark } from '@/hooks/useIsDark';

/** Returns the current scheme's hex colors, for props that take no class name. */
export function useThemeColors() {
	return useIsDark() ? palette.dark : palette.light;
}
