/** Returns whether `url` is the `redirectUrl` at which an insurer's login ends. */
export function isRedirectUrl(url, redirectUrl) {
	return url.startsWith(`${redirectUrl}?`);
}

/** Returns the OAuth parameters of a redirect. An absent parameter is null. */
export function parseRedirectUrl(url) {
	const { searchParams } = new URL(url);
	return {
		state: searchParams.get('state'),
		code: searchParams.get('code'),
		error: searchParams.get('error'),
	};
}

/** Returns the route of the screen that shows an insurer's login. */
export function getLoginHref(insurerId) {
	return { pathname: '/link/login', params: { insurerId } };
}
