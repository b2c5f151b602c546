import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import BookmarksScreen from '@/app/(tabs)/bookmarks';
import { NO_FILTERS } from '@/constants/filters';
import { buildBookmark, buildSearchTarget } from '@/lib/bookmarks/bookmarkTargets';
import * as bookmarkText from '@/lib/bookmarks/bookmarkText';
import { addBookmark, MAX_BOOKMARK_COUNT } from '@/stores/bookmarks';
import { buildSearch } from '@/tests/fixtures/search';
import {
	bookmarkProvider,
	bookmarkProviders,
	endPlanYear,
	loadLinkedMember,
	storeLink,
} from '@/tests/memberData';
import { pressControl } from '@/tests/pressControl';
import { renderWithProviders } from '@/tests/renderWithProviders';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

const getProviderRow = () => screen.getByRole('button', { name: /Barton Creek Radiology/ });

beforeEach(loadLinkedMember);

test('says that nothing is saved yet', () => {
	renderWithProviders(<BookmarksScreen />);

	expect(screen.getByText('Nothing saved yet.')).toBeOnTheScreen();
});

test('shows a provider with its service and saved estimate', async () => {
	await bookmarkProvider();

	renderWithProviders(<BookmarksScreen />);

	expect(getProviderRow()).toHaveTextContent(/Knee MRI · saved .*\$680\.00/);
});

test('shows no estimate for a provider who has left the network', async () => {
	await bookmarkProvider({ inNetwork: false });

	renderWithProviders(<BookmarksScreen />);

	expect(getProviderRow()).toHaveTextContent(/Not in your network$/);
});

test('reopens a search from its own parameters', async () => {
	const target = buildSearchTarget(buildSearch(), 'cost', NO_FILTERS);
	await addBookmark(buildBookmark(target, 'Knee MRI'));
	renderWithProviders(<BookmarksScreen />);

	await userEvent.press(screen.getByText('Knee MRI'));

	expect(router.push).toHaveBeenCalledWith({
		pathname: '/results',
		params: { ...buildSearch(), bookmarkId: target.id },
	});
});

test('deletes a bookmark through the screen reader’s action', async () => {
	await bookmarkProvider();
	renderWithProviders(<BookmarksScreen />);

	fireEvent(getProviderRow(), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

	expect(await screen.findByText('Nothing saved yet.')).toBeOnTheScreen();
});

test('Undo restores a swiped bookmark with its estimate', async () => {
	await bookmarkProvider();
	renderWithProviders(<BookmarksScreen />);
	fireEvent(getProviderRow(), 'swipeableOpen');

	await pressControl('Undo');

	expect(getProviderRow()).toHaveTextContent(/\$680\.00/);
});

test('Undo is withdrawn when its toast hides', async () => {
	await bookmarkProvider();
	renderWithProviders(<BookmarksScreen />);
	fireEvent(getProviderRow(), 'swipeableOpen');
	await screen.findByText('Undo');

	await act(() => jest.advanceTimersByTimeAsync(8000));

	expect(screen.queryByText('Undo')).toBeNull();
});

test.each([{ planId: 'gold' }, { planYear: 2028 }])(
	'marks a snapshot after the link changes to %j',
	async (linkChange) => {
		await bookmarkProvider();
		await storeLink(linkChange);

		renderWithProviders(<BookmarksScreen />);

		expect(screen.getByText('From another plan')).toBeOnTheScreen();
	},
);

test('marks a snapshot after its plan year ends', async () => {
	await bookmarkProvider();
	await endPlanYear();

	renderWithProviders(<BookmarksScreen />);

	expect(screen.getByText('From a past plan year')).toBeOnTheScreen();
});

test('renders no other row when bookmark 200 is added', async () => {
	await bookmarkProviders(MAX_BOOKMARK_COUNT - 1);
	// A later `createdAt` puts the new bookmark first.
	jest.advanceTimersByTime(1000);
	renderWithProviders(<BookmarksScreen />);
	const describeBookmark = jest.spyOn(bookmarkText, 'describeBookmark');

	await act(() => bookmarkProvider());

	expect(describeBookmark.mock.calls).toMatchObject([[{ title: 'Barton Creek Radiology' }]]);
});
