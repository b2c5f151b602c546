import { NO_FILTERS } from '@/constants/filters';
import { buildProviderTarget, buildSearchTarget } from '@/lib/bookmarks/bookmarkTargets';
import { buildSearch } from '@/tests/fixtures/search';

const getSearchId = (overrides, sort = 'cost', filters = NO_FILTERS) =>
	buildSearchTarget(buildSearch(overrides), sort, filters).id;

test('two services at one provider are different targets', () => {
	expect(buildProviderTarget('a', '73721').id).not.toBe(buildProviderTarget('a', '70551').id);
});

test('a typed term is the same target in any case', () => {
	expect(getSearchId({ term: 'MRI', termCode: null })).toBe(
		getSearchId({ term: 'mri', termCode: null }),
	);
});

test('two readings of one position are the same target', () => {
	expect(getSearchId({ lat: 30.27131 })).toBe(getSearchId({ lat: 30.27144 }));
});

test('two radii are different targets', () => {
	expect(getSearchId({ radiusMiles: 5 })).not.toBe(getSearchId({ radiusMiles: 10 }));
});

test('two sort orders are the same target', () => {
	expect(getSearchId({}, 'cost')).toBe(getSearchId({}, 'rating'));
});

test('a filtered search is another target', () => {
	expect(getSearchId({}, 'cost', { ...NO_FILTERS, isHospital: false })).not.toBe(getSearchId());
});

test('the phone’s position is not stored as "Current location"', () => {
	const search = buildSearch({ locationLabel: 'Current location' });

	const target = buildSearchTarget(search, 'cost', NO_FILTERS);

	expect(target.search.locationLabel).toBe('Saved location');
});
