import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';

import { showToast } from '@/components/ui/toast';
import { NO_FILTERS } from '@/constants/filters';
import { useSearchBookmark } from '@/hooks/bookmarks/useBookmark';
import { MAX_BOOKMARK_COUNT } from '@/stores/bookmarks';
import { buildEstimate } from '@/tests/fixtures/estimates';
import { buildProviderPage, buildSearch } from '@/tests/fixtures/search';
import { bookmarkProviders, loadLinkedMember } from '@/tests/memberData';

jest.mock('@/components/ui/toast', () => ({ showToast: jest.fn() }));

const TYPED_SEARCH = buildSearch({ term: 'mri of the knee', termCode: null });

function buildPage(yourCost) {
	return buildProviderPage({ rows: [{ estimate: buildEstimate({ yourCost }) }] });
}

function renderSearchBookmark({ search = buildSearch(), sort = 'cost' } = {}) {
	return renderHook((page) => useSearchBookmark({ search, sort, filters: NO_FILTERS }, page), {
		initialProps: buildPage('680.00'),
	});
}

async function bookmarkSearch(options) {
	const hook = renderSearchBookmark(options);
	await act(() => hook.result.current.toggle());
	return hook;
}

beforeEach(loadLinkedMember);

test('bookmarking the same search twice toggles it off', async () => {
	const { result } = await bookmarkSearch();

	await act(() => result.current.toggle());

	expect(result.current.isBookmarked).toBe(false);
});

test('a search snapshot holds the estimate and no benefit figure', async () => {
	const { result } = await bookmarkSearch();

	const storedText = JSON.stringify(result.current.snapshot);

	expect(storedText).toContain('"yourCost":"680.00"');
	expect(storedText).not.toMatch(/deductible|copay|coinsurance/i);
});

test('a fresh page replaces the snapshot', async () => {
	const { result, rerender } = await bookmarkSearch();

	rerender(buildPage('280.00'));

	expect(result.current.snapshot.items[0].estimate.yourCost).toBe('280.00');
});

test('the snapshot stays while there is no fresh page', async () => {
	const { result, rerender } = await bookmarkSearch();

	rerender(undefined);

	expect(result.current.snapshot.items[0].estimate.yourCost).toBe('680.00');
});

test('a typed term and its suggestion are one bookmark', async () => {
	await bookmarkSearch({ search: TYPED_SEARCH });

	const { result } = renderSearchBookmark();

	expect(result.current.isBookmarked).toBe(true);
});

test('a typed term finds its bookmark without a page', async () => {
	const { result, rerender } = await bookmarkSearch({ search: TYPED_SEARCH });

	rerender(undefined);

	expect(result.current.isBookmarked).toBe(true);
});

test('a page in another sort order does not replace the snapshot', async () => {
	await bookmarkSearch();
	const { result, rerender } = renderSearchBookmark({ sort: 'rating' });

	rerender(buildPage('280.00'));

	expect(result.current.snapshot.items[0].estimate.yourCost).toBe('680.00');
});

test('a bookmark past the limit is refused with a message', async () => {
	await bookmarkProviders(MAX_BOOKMARK_COUNT);

	await bookmarkSearch();

	expect(showToast).toHaveBeenCalledWith(expect.stringContaining('up to 200 bookmarks'), 'error');
});

test('a failed write is reported, and leaves the search without a bookmark', async () => {
	AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

	const { result } = await bookmarkSearch();

	expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Couldn’t save'), 'error');
	expect(result.current.isBookmarked).toBe(false);
});
