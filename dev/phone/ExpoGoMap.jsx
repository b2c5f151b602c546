import { Platform } from 'react-native';
import { PROVIDER_DEFAULT } from 'react-native-maps';

import { DeviceMap } from '@/adapters/DeviceMap';
import { FakeMap } from '@/dev/adapters/FakeMap';

/**
 * Stands in for Google Maps, which Expo Go lacks on iOS and draws blank on Android (expo#49323).
 * iOS gets Apple Maps, and Android a drawing.
 */
export function ExpoGoMap(props) {
	return Platform.OS === 'ios' ? (
		<DeviceMap {...props} provider={PROVIDER_DEFAULT} />
	) : (
		<FakeMap {...props} />
	);
}
