/**
 * The search area that a provider's price is compared within. Without one, the server compares
 * around the provider.
 * @typedef {{ lat?: number | string, lng?: number | string, radius?: number | string }} Area
 */

function buildHref(pathname, params) {
	const presentEntries = Object.entries(params).filter(
		([, value]) => value !== undefined && value !== null,
	);
	return { pathname, params: Object.fromEntries(presentEntries) };
}

/** Returns the href of Provider Detail. `params` holds the optional `service` code and Area. */
export function getProviderHref(id, params) {
	return buildHref('/providers/[id]', { ...params, id });
}

/** Returns the href of a provider's priced services. `params` is the optional Area. */
export function getServicesHref(id, params) {
	return buildHref('/providers/[id]/services', { ...params, id });
}

/** Returns the href of Cost Breakdown. `params` holds the `service` code and the optional Area. */
export function getBreakdownHref(id, params) {
	return buildHref('/providers/[id]/breakdown', { ...params, id });
}
