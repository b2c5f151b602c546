import { openSettings, openURL } from 'expo-linking';
import { Appearance } from 'react-native';

import { DeviceLoginView } from '@/adapters/DeviceLoginView';
import { DeviceMap } from '@/adapters/DeviceMap';
import { location } from '@/adapters/location';
import { subscribeToNetwork } from '@/adapters/network';
import { secureStorage } from '@/adapters/secureStorage';
import { shareImage, shareText } from '@/adapters/sharing';
import { requestProviderToken } from '@/adapters/signIn';

export const deviceAdapters = {
	apiUrl: process.env.EXPO_PUBLIC_API_URL,
	LoginView: DeviceLoginView,
	Map: DeviceMap,
	location,
	openSettings,
	openUrl: openURL,
	requestProviderToken,
	secureStorage,
	setColorScheme: Appearance.setColorScheme,
	shareImage,
	shareText,
	subscribeToNetwork,
};
