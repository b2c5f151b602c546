import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 280;

/** Returns whether the system text size is too large for side-by-side columns of text. */
export function useIsLargeText() {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < MIN_SCALED_WIDTH;
}
