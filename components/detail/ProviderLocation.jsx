import { View } from 'react-native';

import { ProviderMap } from '@/components/map/ProviderMap';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatDistance, formatPhone, joinDetails } from '@/lib/format';

/** The map pin, address, distance and phone. Map tiles need a connection. */
export function ProviderLocation({ provider, distanceMiles }) {
	const isOnline = useIsOnline();
	const { address, phone, isPositionApproximate } = provider;
	const distance = distanceMiles !== null && formatDistance(distanceMiles, isPositionApproximate);

	return (
		<View className="overflow-hidden rounded-xl">
			{isOnline && <ProviderMap provider={provider} />}
			<ListRow
				title={address}
				subtitle={joinDetails(distance, phone && formatPhone(phone))}
				leading={!isOnline && <IconTile icon="location" />}
			>
				{isOnline && isPositionApproximate && (
					<Text variant="note">The pin marks the ZIP code, not the building.</Text>
				)}
			</ListRow>
		</View>
	);
}
