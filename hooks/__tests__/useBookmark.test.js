import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';

import { showToast } from '@/components/ui/toast';
import { useSearchBookmark } from '@/hooks/useBookmark';
import { MAX_BOOKMARK_COUNT } from '@/stores/bookmarks';
import { buildEstimate } from '@/tests/fixtures/estimates';
import { buildProviderRow, buildSearch, buildSearchSummary } from '@/tests/fixtures/search';
import { bookmarkProviders, loadLinkedMember } from '@/tests/memberData';

jest.mock('@/components/ui/toast', () => ({ showToast: jest.fn() }));

function buildPage(yourCost) {
	const items = [buildProviderRow({ estimate: buildEstimate({ yourCost }) })];
	return { items, summary: buildSearchSummary() };
}

function renderSearchBookmark() {
	return renderHook((page) => useSearchBookmark(buildSearch(), page), {
		initialProps: buildPage('680.00'),
	});
}

async function bookmarkSearch() {
	const hook = renderSearchBookmark();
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

test('a search bookmarked without a fresh page saves its last one', async () => {
	const { result, rerender } = renderSearchBookmark();
	rerender(undefined);

	await act(() => result.current.toggle());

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
