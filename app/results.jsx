import { Redirect, useRoute } from 'expo-router';

import { Results } from '@/components/results/Results';
import { searchSchema } from '@/schemas/search';

export default function ResultsScreen() {
	// `useLocalSearchParams` would decode the term a second time, turning "%41" into "A".
	const { data: search } = searchSchema.safeParse(useRoute().params);

	return search ? <Results search={search} /> : <Redirect href="/" />;
}
