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
	const { kind, term, termCode, lat, lng, radiusMiles } = search;
	return {
		id: ['search', kind, termCode ?? term.toLowerCase(), lat, lng, radiusMiles].join(':'),
		target: 'search',
		search,
	};
}
