import { router, useRoute } from 'expo-router';
import { useState } from 'react';

import { LocationPicker } from '@/components/location/LocationPicker';
import { CatalogBrowser } from '@/components/search/CatalogBrowser';
import { KindControl } from '@/components/search/KindControl';
import { openSuggestedProvider } from '@/components/search/openSuggestedProvider';
import { SearchBar } from '@/components/search/SearchBar';
import { Suggestions } from '@/components/search/Suggestions';
import { LinkExpiredBanner } from '@/components/status/LinkExpiredBanner';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Screen } from '@/components/ui/screen';
import { SEARCH_KINDS } from '@/constants/search';
import { useCanSearch } from '@/hooks/search/useCanSearch';
import { useDebouncedTerm } from '@/hooks/search/useDebouncedTerm';
import { useStartSearch } from '@/hooks/search/useStartSearch';
import { getItemSubject } from '@/lib/search/searches';
import { searchEntryParamsSchema, termSchema } from '@/schemas/search';

// A deep link opens this screen with none below it.
const closeScreen = () => (router.canGoBack() ? router.back() : router.replace('/'));

export default function SearchScreen() {
	const params = searchEntryParamsSchema.parse(useRoute().params ?? {});
	const [kind, setKind] = useState(params.kind);
	const [category, setCategory] = useState(params.category);
	const [term, setText] = useDebouncedTerm(params.term);
	const { startSearch, pickerProps } = useStartSearch(router.replace);
	const canSearch = useCanSearch();

	function submitTerm(submittedTerm) {
		if (canSearch) {
			startSearch({ kind, term: submittedTerm, termCode: null });
		}
	}

	function selectItem(item) {
		if (item.kind === 'doctor') {
			openSuggestedProvider(item);
		} else {
			startSearch(getItemSubject(item));
		}
	}

	const searchBar = (
		<SearchBar
			initialTerm={params.term}
			placeholder={SEARCH_KINDS[kind].placeholder}
			autoFocus={params.category === null}
			onChangeText={setText}
			onSubmit={submitTerm}
			onCancel={closeScreen}
		/>
	);

	return (
		<Screen variant="full" header={searchBar}>
			<OfflineBanner />
			<LinkExpiredBanner />
			<KindControl value={kind} onChange={setKind} disabled={!canSearch} />
			<LocationPicker {...pickerProps} disabled={!canSearch} />
			{canSearch && term === '' && (
				<CatalogBrowser
					kind={kind}
					category={category}
					onChangeCategory={setCategory}
					onSelect={selectItem}
				/>
			)}
			{canSearch && termSchema.safeParse(term).success && (
				<Suggestions
					key={kind}
					kind={kind}
					term={term}
					onSelect={selectItem}
					onSubmitTerm={submitTerm}
				/>
			)}
		</Screen>
	);
}
