const SIGN_IN_REDIRECT = /^(fb\d+:\/\/authorize|[\w.]+:\/+oauthredirect)\b/;

/** Android also delivers a sign-in redirect to the router. Returning null ignores it. */
export function redirectSystemPath({ path }) {
	return SIGN_IN_REDIRECT.test(path) ? null : path;
}
