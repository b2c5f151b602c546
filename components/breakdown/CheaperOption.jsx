import { router } from 'expo-router';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useProviderParams } from '@/hooks/providers/useProviderParams';
import { usePriceComparison } from '@/hooks/providers/useProviderQueries';
import { formatDistance, formatMoney, formatShortMoney, joinDetails } from '@/lib/format';
import { getProviderHref } from '@/lib/providers/providerRoutes';

/** Links to a nearby provider that is clearly cheaper for the current route's service, if any. */
export function CheaperOption() {
	const { providerId, serviceCode, area } = useProviderParams();
	const option = usePriceComparison(providerId, serviceCode, area).data?.cheaperOption;

	if (!option) {
		return null;
	}
	const { id, name, estimate, distanceMiles, isPositionApproximate } = option.provider;

	return (
		<Card
			className="flex-row items-center gap-2.5 bg-success-background py-3 pr-3.5"
			onPress={() => router.push(getProviderHref(id, { service: serviceCode, ...area }))}
		>
			<Icon name="arrow-down-circle" size={28} color="success" />
			<View className="flex-1">
				<Text variant="strong" className="text-success">
					Save {formatShortMoney(option.saving)} at {name}
				</Text>
				<Text className="text-sm">
					{joinDetails(
						`You’d pay ${formatMoney(estimate.yourCost)}`,
						formatDistance(distanceMiles, isPositionApproximate),
					)}
				</Text>
			</View>
			<Icon name="chevron-forward" size={18} color="success" />
		</Card>
	);
}
