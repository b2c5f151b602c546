import { redirectSystemPath } from '@/app/+native-intent';

test.each(['com.forecost.app:/oauthredirect?code=a', 'fb1234://authorize/#access_token=a'])(
	'the router ignores the sign-in redirect %s',
	(path) => {
		expect(redirectSystemPath({ path })).toBeNull();
	},
);

test('the router receives any other link', () => {
	expect(redirectSystemPath({ path: 'forecost://benefits' })).toBe('forecost://benefits');
});
