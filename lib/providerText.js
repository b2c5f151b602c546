import { joinDetails } from '@/lib/format';

const PROVIDER_TYPES = {
	doctor: { label: 'Doctor', icon: 'person-outline' },
	facility: { label: 'Facility', icon: 'business-outline' },
};

/** Returns the provider's type and first specialty: "Facility · Radiology". */
export function describeProvider(provider) {
	return joinDetails(PROVIDER_TYPES[provider.type].label, provider.specialties[0]);
}

/** Returns the Ionicons name for a provider type. */
export function getProviderIcon(type) {
	return PROVIDER_TYPES[type].icon;
}
