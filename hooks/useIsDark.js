import { useColorScheme } from 'react-native';

import { useColorSchemeStore } from '@/stores/colorScheme';

/** Returns whether the app is dark, by its Appearance setting or else by the system's. */
export function useIsDark() {
	const systemScheme = useColorScheme();
	const preference = useColorSchemeStore((state) => state.preference);
	return (preference === 'system' ? systemScheme : preference) === 'dark';
}
