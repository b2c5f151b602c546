import Svg, { Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

const PIN_PATH =
	'M50 17c-14.9 0-27 11.8-27 26.4 0 15.9 16.2 31.9 24.3 39a4.1 4.1 0 0 0 5.4 0C60.8 75.3 77 59.3 77 43.4 77 28.8 64.9 17 50 17Z';
const CROSS_PATH = 'M50 32.5v23M38.5 44h23';

/** The app icon: a map pin with a cross. */
export function Logo({ size = 40 }) {
	const colors = useThemeColors();

	return (
		<Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
			<Rect width={100} height={100} rx={24} fill={colors.primary} />
			<Path d={PIN_PATH} fill={colors['primary-foreground']} />
			<Path d={CROSS_PATH} stroke={colors.primary} strokeWidth={8.5} strokeLinecap="round" />
		</Svg>
	);
}
