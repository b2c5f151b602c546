import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

const BLOCK_SIZE = 46;
const RIVER_PATH = 'M-40 432c70-34 130-18 190 4s120 40 190 12 90-40 130-34';

function createGridPath(offsets) {
	return offsets.map((offset) => `M${offset} -200V900M-200 ${offset}H900`).join('');
}

const STREETS_PATH = createGridPath(
	Array.from({ length: 22 }, (_, index) => (index - 3) * BLOCK_SIZE),
);
const AVENUES_PATH = createGridPath([0, 4, 8, 12].map((index) => index * BLOCK_SIZE));

/** A decorative street map that fills its parent. */
export function MapIllustration() {
	const colors = useThemeColors();

	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%" viewBox="0 0 400 700" preserveAspectRatio="xMidYMid slice">
				<Rect width={400} height={700} fill={colors['map-land']} />
				<G fill={colors['map-park']}>
					<Rect x={34} y={244} width={92} height={74} rx={12} />
					<Rect x={276} y={64} width={78} height={60} rx={12} />
					<Rect x={226} y={540} width={104} height={58} rx={12} />
				</G>
				<Path d={RIVER_PATH} fill="none" stroke={colors['map-water']} strokeWidth={28} />
				<G transform="rotate(14 200 350)" stroke={colors['map-road']}>
					<Path d={STREETS_PATH} strokeWidth={1.8} />
					<Path d={AVENUES_PATH} strokeWidth={6} />
				</G>
			</Svg>
		</View>
	);
}
