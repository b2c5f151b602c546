import Svg, { Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

const HEIGHT = 40;
const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 8;
const GAP_PERCENT = 1;

/** One bar for each CostBin. The bars below the typical cost are green. */
export function CostHistogram({ bins }) {
	const colors = useThemeColors();
	const maxCount = Math.max(...bins.map((bin) => bin.providerCount));
	const stepPercent = (100 + GAP_PERCENT) / bins.length;

	return (
		<Svg width="100%" height={HEIGHT}>
			{bins.map(({ providerCount, isBelowTypical }, index) => {
				const minHeight = providerCount > 0 ? MIN_BAR_HEIGHT : EMPTY_BAR_HEIGHT;
				const height = Math.max(minHeight, (providerCount / maxCount) * HEIGHT);
				return (
					<Rect
						key={index}
						x={`${index * stepPercent}%`}
						y={HEIGHT - height}
						width={`${stepPercent - GAP_PERCENT}%`}
						height={height}
						rx={Math.min(3, height / 2)}
						fill={isBelowTypical && providerCount > 0 ? colors.success : colors.track}
					/>
				);
			})}
		</Svg>
	);
}
