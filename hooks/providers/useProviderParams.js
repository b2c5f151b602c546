import { useLocalSearchParams } from 'expo-router';

/** Returns the parameters of a route under providers/[id], as `providerRoutes` builds them. */
export function useProviderParams() {
	const { id, service, distance, lat, lng, radius } = useLocalSearchParams();

	return {
		providerId: id,
		serviceCode: service,
		distanceMiles: Number.isFinite(Number(distance)) ? Number(distance) : null,
		area: { lat, lng, radius },
	};
}
