import { renderHook } from '@testing-library/react-native';

import {
	clearRecentSearches,
	saveRecentSearch,
	useRecentSearches,
	useRecentSearchesStore,
} from '@/stores/recentSearches';
import { buildSearch } from '@/tests/fixtures/search';

const loadUser = (userId) => useRecentSearchesStore.getState().loadEntries(userId);

async function saveSearches(...overrides) {
	for (const fields of overrides) {
		jest.advanceTimersByTime(1000);
		await saveRecentSearch(buildSearch(fields));
	}
}

async function readStoredTerms(userId = 'user-1') {
	await loadUser(userId);
	return renderHook(useRecentSearches).result.current.map(({ term }) => term);
}

beforeEach(async () => {
	await loadUser('user-1');
});

test('a duplicate moves to the top, whatever its case', async () => {
	await saveSearches({ term: 'MRI' }, { term: 'X-ray' }, { term: 'mri' });

	expect(await readStoredTerms()).toEqual(['mri', 'X-ray']);
});

test('a search with another radius is a duplicate', async () => {
	await saveSearches({ radiusMiles: 5 }, { radiusMiles: 10 });

	expect(await readStoredTerms()).toHaveLength(1);
});

test.each([{ kind: 'doctor' }, { locationLabel: 'Dallas, TX' }])(
	'the same term with %j is another search',
	async (difference) => {
		await saveSearches({}, difference);

		expect(await readStoredTerms()).toHaveLength(2);
	},
);

test('the 21st search drops the oldest', async () => {
	const searches = Array.from({ length: 21 }, (_, index) => ({ term: `Search ${index + 1}` }));

	await saveSearches(...searches);

	const terms = await readStoredTerms();
	expect(terms).toHaveLength(20);
	expect(terms).not.toContain('Search 1');
});

test('clearing removes every search', async () => {
	await saveSearches({ term: 'MRI' }, { term: 'X-ray' });

	await clearRecentSearches();

	expect(await readStoredTerms()).toEqual([]);
});

test('another user of the phone sees none of them', async () => {
	await saveSearches({ term: 'MRI' });

	expect(await readStoredTerms('user-2')).toEqual([]);
});
