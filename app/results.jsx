import { Redirect, useRoute } from 'expo-router';

import { Results } from '@/components/results/Results';
import { searchSchema } from '@/schemas/search';
import { useBookmarksStore } from '@/stores/bookmarks';

export default function ResultsScreen() {
	// `useLocalSearchParams` would decode the term a second time, turning "%41" into "A".
	const { params } = useRoute();
	const { data: search } = searchSchema.safeParse(params);
	const bookmark = useBookmarksStore((state) => state.entries[params?.bookmarkId]);

	if (!search) {
		return <Redirect href="/" />;
	}
	return (
		<Results search={search} initialSort={bookmark?.sort} initialFilters={bookmark?.filters} />
	);
}
