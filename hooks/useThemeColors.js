import { useColorScheme } from 'react-native';

import palette from '@/constants/palette.json';

/** Returns the current scheme's hex colors, for props that take no class name. */
export function useThemeColors() {
	return useColorScheme() === 'dark' ? palette.dark : palette.light;
}
