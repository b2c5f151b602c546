import { View } from 'react-native';

import { Rating } from '@/components/providers/Rating';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { describeProvider } from '@/lib/providers/providerText';

export function ProviderHeading({ provider, isInNetwork }) {
	return (
		<View className="gap-1.5">
			<Text variant="heading">{provider.name}</Text>
			<View className="flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
				{isInNetwork ? (
					<Badge tone="success" icon="shield-checkmark" label="In network" />
				) : (
					<Badge tone="warning" icon="alert-circle" label="Not in your network" />
				)}
				<Rating
					rating={provider.rating}
					reviewCount={provider.reviewCount}
					detail={describeProvider(provider)}
				/>
			</View>
		</View>
	);
}
