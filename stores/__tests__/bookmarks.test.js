import AsyncStorage from '@react-native-async-storage/async-storage';

import { MAX_BOOKMARK_COUNT, refreshSnapshot, useBookmarksStore } from '@/stores/bookmarks';
import { loadUserData, removeBenefitFigures } from '@/stores/userData';
import { USER } from '@/tests/fixtures/member';
import { bookmarkProvider, bookmarkProviders, loadLinkedMember } from '@/tests/memberData';

const listBookmarks = () => Object.values(useBookmarksStore.getState().entries);

beforeEach(loadLinkedMember);

test('a bookmark and its snapshot survive a restart', async () => {
	await bookmarkProvider();
	const expectedBookmarks = listBookmarks();

	await loadUserData(USER.id);

	expect(listBookmarks()).toEqual(expectedBookmarks);
});

test('another user of the phone sees no bookmark', async () => {
	await bookmarkProvider();

	await loadUserData('user-2');

	expect(listBookmarks()).toEqual([]);
});

test('bookmark 200 is saved with one write', async () => {
	await bookmarkProviders(MAX_BOOKMARK_COUNT - 1);
	AsyncStorage.setItem.mockClear();

	await bookmarkProvider();

	expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test('bookmark 201 is refused, and none is dropped', async () => {
	await bookmarkProviders(MAX_BOOKMARK_COUNT);
	const expectedBookmarks = listBookmarks();

	const isAdded = await bookmarkProvider();

	expect(isAdded).toBe(false);
	expect(listBookmarks()).toEqual(expectedBookmarks);
});

test('an unreadable bookmark does not hide the readable ones', async () => {
	await bookmarkProvider();
	const { keyPrefix } = useBookmarksStore.getState();
	await AsyncStorage.setItem(`${keyPrefix}broken`, '{"target":"provider","snapshot":{}}');

	await loadUserData(USER.id);

	expect(listBookmarks()).toMatchObject([{ title: 'Barton Creek Radiology' }]);
});

test('refreshing the snapshot of a removed bookmark does not restore it', async () => {
	await refreshSnapshot('provider:barton:73721', {});

	expect(listBookmarks()).toEqual([]);
});

test('removing benefit figures leaves only the price and the estimate in storage', async () => {
	await bookmarkProvider();

	await removeBenefitFigures();
	await loadUserData(USER.id);

	expect(listBookmarks()[0].snapshot.cost).toEqual({
		service: expect.any(Object),
		asOf: expect.any(String),
		isStale: false,
		quote: { averagePrice: '1200.00', missingFigure: null },
		estimate: { isCovered: true, yourCost: '680.00', planPays: '520.00', alternatives: [] },
	});
});
