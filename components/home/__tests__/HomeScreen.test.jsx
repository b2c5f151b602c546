import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import HomeScreen from '@/app/(tabs)/index';
import { getProviderHref } from '@/lib/providers/providerRoutes';
import { saveRecentProvider, saveRecentSearch } from '@/stores/recentSearches';
import { saveSearchArea } from '@/stores/searchArea';
import { buildSearch } from '@/tests/fixtures/search';
import { loadLinkedMember, storeLink } from '@/tests/memberData';
import { pressControl } from '@/tests/pressControl';
import { renderWithProviders } from '@/tests/renderWithProviders';

jest.mock('@/components/benefits/DeductibleMeter');
jest.mock('expo-router', () => jest.requireActual('@/tests/routerMock'));

const DALLAS = { label: 'Dallas, TX', city: 'Dallas, TX', lat: 32.78, lng: -96.8 };

const getPushedParams = () => router.push.mock.lastCall[0].params;

beforeEach(() => loadLinkedMember());

test('the first use suggests searching for an MRI', () => {
	renderWithProviders(<HomeScreen />);

	expect(screen.getByText("No searches yet — try 'MRI'.")).toBeOnTheScreen();
});

test('a search uses the place and radius of the location chip', async () => {
	await saveSearchArea({ place: DALLAS, radiusMiles: 10 });
	renderWithProviders(<HomeScreen />);

	await pressControl('Search MRI');

	expect(getPushedParams()).toMatchObject({ locationLabel: 'Dallas, TX', radiusMiles: 10 });
});

test('search entry opens in the selected segment', async () => {
	renderWithProviders(<HomeScreen />);

	await pressControl('Doctor', 'radio');
	await pressControl('Search for care');

	expect(getPushedParams()).toEqual({ kind: 'doctor' });
});

test('a category shortcut opens search entry for that category', async () => {
	renderWithProviders(<HomeScreen />);

	await pressControl('Lab tests');

	expect(getPushedParams()).toEqual({ category: 'lab' });
});

test('a recent search at "Current location" runs where the phone is now', async () => {
	await saveRecentSearch(buildSearch({ locationLabel: 'Current location' }));
	const { adapters } = renderWithProviders(<HomeScreen />);
	adapters.location.getPosition.mockResolvedValue({ lat: DALLAS.lat, lng: DALLAS.lng });

	await pressControl('Knee MRI');

	expect(getPushedParams()).toMatchObject({ lat: DALLAS.lat, lng: DALLAS.lng });
});

test('a recently chosen provider reopens after a restart', async () => {
	await saveRecentProvider({ code: 'nunez', label: 'Dr. Ana Núñez', description: 'Cardiology' });
	await loadLinkedMember();
	renderWithProviders(<HomeScreen />);

	await pressControl('Dr. Ana Núñez');

	expect(router.push).toHaveBeenCalledWith(getProviderHref('nunez'));
});

describe.each([
	['offline', 'You’re offline.', () => onlineManager.setOnline(false)],
	['with an expired link', 'Your insurance link expired.', () => storeLink({ status: 'expired' })],
])('%s', (_situation, bannerTitle, arrangeSituation) => {
	beforeEach(arrangeSituation);

	test('search is disabled with a banner', () => {
		renderWithProviders(<HomeScreen />);

		expect(screen.getByText(bannerTitle)).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Search for care' })).toBeDisabled();
	});

	test('recent searches are still listed', async () => {
		await saveRecentSearch(buildSearch());

		renderWithProviders(<HomeScreen />);

		expect(screen.getByText('Knee MRI')).toBeOnTheScreen();
	});
});
