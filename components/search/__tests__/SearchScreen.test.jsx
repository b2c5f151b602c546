import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fetchCatalog } from '@/api/catalog';
import { fetchPlaces } from '@/api/geocode';
import SearchScreen from '@/app/search';
import { splitByMatch } from '@/lib/search/highlight';
import { useRecentSearchesStore } from '@/stores/recentSearches';
import { createFakeAdapters } from '@/tests/createFakeAdapters';
import { loadLinkedMember } from '@/tests/memberData';
import { pressControl } from '@/tests/pressControl';
import { renderWithProviders } from '@/tests/renderWithProviders';

jest.mock('@/api/catalog');
jest.mock('@/api/geocode');
jest.mock('@/lib/search/highlight', () => ({
	splitByMatch: jest.fn(jest.requireActual('@/lib/search/highlight').splitByMatch),
}));
jest.mock('expo-router', () => jest.requireActual('@/tests/routerMock'));

const AUSTIN = { label: 'Austin, TX 78701', city: 'Austin, TX', lat: 30.27, lng: -97.74 };

const buildCatalogPage = (label) => ({ items: [{ kind: 'service', code: 'code', label }] });

async function advanceTime(durationMs) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
	// A query that the timers have started notifies its observers on the next tick.
	await act(() => jest.advanceTimersByTimeAsync(0));
}

async function renderSearch(permission) {
	renderWithProviders(<SearchScreen />, createFakeAdapters({ permission }));
	await advanceTime(0);
}

async function typeText(text, pauseMs = 300) {
	fireEvent.changeText(screen.getByRole('searchbox'), text);
	await advanceTime(pauseMs);
}

async function submitText(text) {
	await typeText(text, 0);
	fireEvent(screen.getByRole('searchbox'), 'submitEditing');
	await advanceTime(0);
}

beforeEach(async () => {
	await loadLinkedMember();
	fetchCatalog.mockResolvedValue(buildCatalogPage('MRI'));
});

describe('suggestions', () => {
	test.each([
		['M', 300, false],
		['MR', 299, false],
		['MR', 300, true],
	])('for "%s" after %d ms are requested: %s', async (text, pauseMs, expected) => {
		await renderSearch();

		await typeText(text, pauseMs);

		expect(fetchCatalog.mock.calls.length > 0).toBe(expected);
	});

	test('ignore a late reply to earlier text', async () => {
		const lateReply = new Promise((resolve) => setTimeout(resolve, 5000, buildCatalogPage('MRI')));
		fetchCatalog.mockImplementation(({ q }) =>
			q === 'MR' ? lateReply : buildCatalogPage('X-ray'),
		);
		await renderSearch();

		await typeText('MR');
		await typeText('xray');
		await advanceTime(5000);

		expect(screen.getByRole('button', { name: 'X-ray' })).toBeOnTheScreen();
		expect(screen.queryByRole('button', { name: 'MRI' })).not.toBeOnTheScreen();
	});

	test('are not re-rendered by a keystroke', async () => {
		await renderSearch();
		await typeText('MR');
		await screen.findByRole('button', { name: 'MRI' });
		await advanceTime(1000);
		splitByMatch.mockClear();

		await typeText('MRI', 0);

		expect(splitByMatch).not.toHaveBeenCalled();
	});

	test('come from the other kinds when the selected kind has none', async () => {
		fetchCatalog.mockImplementation(({ kind }) =>
			kind ? { items: [] } : buildCatalogPage('Cardiology'),
		);
		await renderSearch();

		await typeText('cardiology');

		expect(await screen.findByRole('button', { name: 'Cardiology' })).toBeOnTheScreen();
	});
});

describe('submitting', () => {
	test('searches 25 miles around the current location by default', async () => {
		await renderSearch();

		await submitText('MRI');

		expect(router.replace.mock.lastCall[0].params).toMatchObject({
			term: 'MRI',
			locationLabel: 'Current location',
			radiusMiles: 25,
		});
	});

	test.each([
		[1, 'Type at least 2 characters.'],
		[81, 'Use 80 characters or fewer.'],
	])('%d characters is refused with "%s"', async (length, message) => {
		await renderSearch();

		await submitText('a'.repeat(length));

		expect(screen.getByText(message)).toBeOnTheScreen();
		expect(router.replace).not.toHaveBeenCalled();
	});

	test('is blocked offline, with a banner', async () => {
		onlineManager.setOnline(false);
		await renderSearch();

		await submitText('MRI');

		expect(screen.getByText('You’re offline.')).toBeOnTheScreen();
		expect(router.replace).not.toHaveBeenCalled();
	});

	test('with location denied asks for a place, then continues there', async () => {
		fetchPlaces.mockResolvedValue([AUSTIN]);
		await renderSearch({ status: 'denied', canAskAgain: true });
		await submitText('MRI');

		fireEvent.changeText(screen.getByLabelText('Or type a place'), '78701');
		await screen.findByText(AUSTIN.label);
		await pressControl('Done');

		expect(router.replace.mock.lastCall[0].params).toMatchObject({ term: 'MRI', lat: AUSTIN.lat });
	});
});

test('a category lists its services', async () => {
	await renderSearch();

	await pressControl('Imaging');

	expect(await screen.findByRole('button', { name: 'MRI' })).toBeOnTheScreen();
	expect(fetchCatalog.mock.lastCall[0]).toEqual({ kind: 'service', category: 'imaging' });
});

test('choosing a provider’s name saves a recent search', async () => {
	const providerItem = { code: 'nunez', label: 'Dr. Ana Núñez', description: 'Cardiology' };
	fetchCatalog.mockResolvedValue({ items: [{ kind: 'doctor', ...providerItem }] });
	await renderSearch();
	await typeText('nunez');

	await pressControl(/Dr. Ana Núñez/);

	expect(Object.values(useRecentSearchesStore.getState().entries)).toMatchObject([
		{ providerItem },
	]);
});
