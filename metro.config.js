const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Without it, Expo Router's unused native tabs add a 1 MB icon font to the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

module.exports = withNativeWind(getDefaultConfig(__dirname), {
	input: './global.css',
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
