import * as Location from 'expo-location';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

/** Prefers a recent position, because a new one can take many seconds indoors. */
async function getPosition() {
	const { coords } =
		(await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
		(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
	return { lat: coords.latitude, lng: coords.longitude };
}

/** The permission functions resolve to `{ status, canAskAgain }`. */
export const location = {
	getPermission: Location.getForegroundPermissionsAsync,
	requestPermission: Location.requestForegroundPermissionsAsync,
	getPosition,
};
