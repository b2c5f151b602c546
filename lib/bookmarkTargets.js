/** Returns the fields that identify the bookmark of a provider, with or without a service. */
export function buildProviderTarget(providerId, serviceCode = null) {
	return {
		id: ['provider', providerId, serviceCode].join(':'),
		target: 'provider',
		providerId,
		serviceCode,
	};
}

/** Returns the fields that identify the bookmark of `search`, which it holds a copy of. */
export function buildSearchTarget(search) {
	const { kind, term, termCode, locationLabel, lat, lng, radiusMiles } = search;
	// Rounded to about a kilometer, because two readings of the phone's position always differ.
	const area = [locationLabel, lat.toFixed(2), lng.toFixed(2), radiusMiles];
	return {
		id: ['search', kind, termCode ?? term.toLowerCase(), ...area].join(':'),
		target: 'search',
		search,
	};
}
