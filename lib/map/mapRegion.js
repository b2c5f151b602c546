const MIN_SPAN_DEGREES = 0.012;
const PADDING_FACTOR = 1.45;

function getExtent(values) {
	const min = Math.min(...values);
	const max = Math.max(...values);
	return {
		center: (min + max) / 2,
		span: Math.max((max - min) * PADDING_FACTOR, MIN_SPAN_DEGREES),
	};
}

/**
 * Returns the map region that contains every point, with a margin.
 * @param {{lat: number, lng: number}[]} points At least one point.
 */
export function getRegion(points) {
	const latitudes = getExtent(points.map(({ lat }) => lat));
	const longitudes = getExtent(points.map(({ lng }) => lng));
	return {
		latitude: latitudes.center,
		longitude: longitudes.center,
		latitudeDelta: latitudes.span,
		longitudeDelta: longitudes.span,
	};
}

/** Returns the length of a degree of longitude at `latitude`, relative to a degree of latitude. */
export function getLongitudeRatio(latitude) {
	return Math.cos((latitude * Math.PI) / 180);
}
