import { Redirect, useLocalSearchParams } from 'expo-router';

import { Results } from '@/components/results/Results';
import { searchSchema } from '@/schemas/search';

export default function ResultsScreen() {
	const { data: search } = searchSchema.safeParse(useLocalSearchParams());

	return search ? <Results search={search} /> : <Redirect href="/" />;
}
