import { isRedirectUrl, parseRedirectUrl } from '@/lib/link/insurerLogin';

const REDIRECT_URL = 'https://api.test/links/callback';

test('recognizes the redirect', () => {
	expect(isRedirectUrl(`${REDIRECT_URL}?code=a&state=b`, REDIRECT_URL)).toBe(true);
});

test.each([`https://insurer.test/login?redirect_uri=${REDIRECT_URL}?`, `${REDIRECT_URL}s?code=a`])(
	'does not take %s for the redirect',
	(url) => {
		expect(isRedirectUrl(url, REDIRECT_URL)).toBe(false);
	},
);

test('decodes the parameters and ignores a fragment', () => {
	expect(parseRedirectUrl(`${REDIRECT_URL}?code=a%2Bb%3D&state=c#_`)).toEqual({
		code: 'a+b=',
		state: 'c',
		error: null,
	});
});
