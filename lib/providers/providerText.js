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

/**
 * Returns the new-patient status, languages and specialties that the directory states.
 * A single specialty is omitted, because describeProvider names it.
 * @returns {{ text: string, icon: string, color?: string }[]}
 */
export function listProviderFacts({ acceptsNewPatients, languages, specialties }) {
	const newPatientFact = acceptsNewPatients
		? { text: 'Accepting new patients', icon: 'person-add-outline', color: 'success' }
		: { text: 'Not accepting new patients', icon: 'person-remove-outline', color: 'warning' };

	return [
		acceptsNewPatients !== null && newPatientFact,
		languages.length > 0 && { text: languages.join(', '), icon: 'language-outline' },
		specialties.length > 1 && { text: specialties.join(', '), icon: 'medkit-outline' },
	].filter(Boolean);
}
