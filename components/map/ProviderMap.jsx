import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { useAdapters } from '@/context/AdaptersContext';
import { getRegion } from '@/lib/map/mapRegion';

/** A static map with one pin at the provider's location. */
export function ProviderMap({ provider }) {
	const { Map } = useAdapters();
	const marker = {
		id: provider.id,
		lat: provider.lat,
		lng: provider.lng,
		label: `Map pin for ${provider.name}`,
		anchor: { x: 0.5, y: 1 },
		content: <Icon name="location" size={36} color="link" />,
	};

	return (
		<View className="h-[110px]">
			<Map initialRegion={getRegion([marker])} markers={[marker]} />
		</View>
	);
}
