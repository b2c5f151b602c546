// Adds the settings of a native build to app.json.
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const palette = require('./constants/palette.json');

const APPLICATION_ID = 'com.forecost.app';

function checkReleaseApiUrl() {
	const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
	if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
		throw new Error(`A release build needs an https:// EXPO_PUBLIC_API_URL, but got "${apiUrl}".`);
	}
}

/** Google redirects to the application ID, and Facebook to "fb" followed by its app ID. */
function getSignInSchemes() {
	const facebookAppId = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID;
	return facebookAppId ? [APPLICATION_ID, `fb${facebookAppId}`] : [APPLICATION_ID];
}

/** Returns a mod that fails `expo prebuild` if the environment variable `name` is empty. */
function requireVariable(name) {
	return (config) => {
		if (!process.env[name]) {
			throw new Error(`A native build needs ${name}.`);
		}
		return config;
	};
}

const plugins = [
	// A binary that is built without its key crashes when it shows a map.
	(config) => withAndroidManifest(config, requireVariable('GOOGLE_MAPS_ANDROID_API_KEY')),
	(config) => withInfoPlist(config, requireVariable('GOOGLE_MAPS_IOS_API_KEY')),
	['expo-router', { sitemap: false }],
	'expo-font',
	'expo-status-bar',
	'expo-web-browser',
	['expo-secure-store', { faceIDPermission: false }],
	[
		'expo-location',
		{
			locationWhenInUsePermission:
				'Forecost uses your location to find in-network providers near you.',
			locationAlwaysPermission: false,
			locationAlwaysAndWhenInUsePermission: false,
			motionUsagePermission: false,
		},
	],
	[
		'expo-splash-screen',
		{
			image: './assets/splash-icon.png',
			imageWidth: 120,
			backgroundColor: palette.light.background,
			dark: { backgroundColor: palette.dark.background },
		},
	],
	[
		'react-native-maps',
		{
			androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
			iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
		},
	],
];

module.exports = ({ config }) => {
	checkReleaseApiUrl();

	return {
		...config,
		scheme: [config.scheme, ...getSignInSchemes()],
		icon: './assets/icon.png',
		ios: {
			...config.ios,
			bundleIdentifier: APPLICATION_ID,
			config: { usesNonExemptEncryption: false },
		},
		android: {
			...config.android,
			package: APPLICATION_ID,
			allowBackup: false,
			adaptiveIcon: {
				foregroundImage: './assets/adaptive-icon.png',
				backgroundColor: palette.light.primary,
			},
			blockedPermissions: [
				'android.permission.READ_EXTERNAL_STORAGE',
				'android.permission.SYSTEM_ALERT_WINDOW',
				'android.permission.WRITE_EXTERNAL_STORAGE',
			],
		},
		plugins,
	};
};
