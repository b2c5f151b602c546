const DIRECTIONS_URL_PREFIXES = {
	apple: 'https://maps.apple.com/?daddr=',
	google: 'https://www.google.com/maps/dir/?api=1&destination=',
};

/**
 * Returns the `tel:` URL of an RFC 3966 number. Only digits and the plus sign are kept, so that
 * directory text cannot become a dialer code. An extension is dialed after a pause.
 */
export function getCallUrl(phone) {
	const parts = phone.split(';ext=').map((part) => part.replace(/[^\d+]/g, ''));
	return `tel:${parts.join(',')}`;
}

/**
 * Returns the URL of directions to `provider` in the maps app of `platform`.
 * An approximate position is the center of a ZIP code, so the address replaces it.
 */
export function getDirectionsUrl(provider, platform) {
	const destination = provider.isPositionApproximate
		? encodeURIComponent(provider.address)
		: `${provider.lat},${provider.lng}`;
	return DIRECTIONS_URL_PREFIXES[platform === 'ios' ? 'apple' : 'google'] + destination;
}
