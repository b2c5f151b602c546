import { execFileSync } from 'node:child_process';

/** Runs Expo's config plugins as a release build does, and returns the native files' contents. */
function introspectRelease(overrides) {
	const env = {
		...process.env,
		NODE_ENV: 'production',
		EXPO_NO_DOTENV: '1',
		EXPO_PUBLIC_API_URL: 'https://api.forecost.example',
		GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
		GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
		...overrides,
	};
	const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
		env,
		stdio: 'pipe',
	});
	return JSON.parse(output)._internal.modResults;
}

test.each(['http://api.forecost.example', ''])('a release refuses the API address %j', (apiUrl) => {
	expect(() => introspectRelease({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
		'needs an https:// EXPO_PUBLIC_API_URL',
	);
});

test.each(['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'])(
	'a release needs %s',
	(name) => {
		expect(() => introspectRelease({ [name]: '' })).toThrow(`needs ${name}`);
	},
);

describe('a release', () => {
	let infoPlist;
	let manifest;

	beforeAll(() => {
		const { ios, android } = introspectRelease();
		infoPlist = ios.infoPlist;
		manifest = android.manifest.manifest;
	});

	test('asks iOS for when-in-use location only', () => {
		const purposeKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

		expect(purposeKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
	});

	test('asks Android for no sensitive permission but foreground location', () => {
		const permissions = manifest['uses-permission']
			.filter(({ $ }) => $['tools:node'] !== 'remove')
			.map(({ $ }) => $['android:name'].replace('android.permission.', ''));

		expect(permissions.sort()).toEqual([
			'ACCESS_COARSE_LOCATION',
			'ACCESS_FINE_LOCATION',
			'INTERNET',
			'VIBRATE',
		]);
	});

	test('is excluded from Android backups', () => {
		expect(manifest.application[0].$['android:allowBackup']).toBe('false');
	});
});
