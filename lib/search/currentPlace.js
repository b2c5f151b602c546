export const CURRENT_LOCATION_LABEL = 'Current location';

const POSITION_TIMEOUT_MS = 10_000;

/** Returns whether `place` was typed, as opposed to null or the phone's position. */
export function isTypedPlace(place) {
	return place !== null && place.label !== CURRENT_LOCATION_LABEL;
}

function getPositionWithTimeout(location) {
	return new Promise((resolve, reject) => {
		const timeoutError = new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`);
		const timer = setTimeout(() => reject(timeoutError), POSITION_TIMEOUT_MS);
		location
			.getPosition()
			.then(resolve, reject)
			.finally(() => clearTimeout(timer));
	});
}

/**
 * Returns the phone's position as a Place, or null without permission. It asks for permission the
 * first time, and after a denial only when `canAskAgain`. It rejects when there is no position.
 * @param {object} location The location adapter.
 */
export async function findCurrentPlace(location, { canAskAgain = false } = {}) {
	let { status } = await location.getPermission();
	if (status === 'undetermined' || (status === 'denied' && canAskAgain)) {
		({ status } = await location.requestPermission());
	}
	if (status !== 'granted') {
		return null;
	}
	return { label: CURRENT_LOCATION_LABEL, city: null, ...(await getPositionWithTimeout(location)) };
}
