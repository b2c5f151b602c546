import { onlineManager } from '@tanstack/react-query';
import { renderHook, screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { fetchQuote } from '@/api/providers';
import ProviderScreen from '@/app/providers/[id]/index';
import { useOpenProvider } from '@/hooks/providers/useOpenProvider';
import { useBookmarksStore } from '@/stores/bookmarks';
import { buildEstimate, buildQuoteResponse } from '@/tests/fixtures/estimates';
import { buildProviderRow, buildSearch, buildSearchSummary } from '@/tests/fixtures/search';
import { bookmarkProvider, endPlanYear, loadLinkedMember, storeLink } from '@/tests/memberData';
import { stubProviderApi, waitForRequests } from '@/tests/providerApi';
import { createWrapper, renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError } from '@/tests/stubApi';

jest.mock('@/api/providers');
jest.mock('@/hooks/benefits/useBenefits', () => ({ useBenefits: () => ({ isStale: false }) }));
jest.mock('expo-router', () => ({
	router: { push: jest.fn() },
	useLocalSearchParams: () => ({ id: 'barton', service: '73721' }),
}));

const getSnapshot = () => Object.values(useBookmarksStore.getState().entries)[0].snapshot;

async function renderProvider() {
	renderWithProviders(<ProviderScreen />);
	await waitForRequests();
}

function goOffline() {
	onlineManager.setOnline(false);
	fetchQuote.mockRejectedValue(new ApiError('offline'));
}

beforeEach(async () => {
	stubProviderApi();
	await loadLinkedMember();
});

test('shows the search row before any request ends', () => {
	fetchQuote.mockReturnValue(new Promise(() => {}));
	const openProvider = renderHook(useOpenProvider, { wrapper: createWrapper() }).result.current;
	openProvider(buildProviderRow(), buildSearchSummary(), buildSearch());

	renderWithProviders(<ProviderScreen />);

	expect(screen.getByText('$680.00')).toBeOnTheScreen();
});

test('Retry loads the provider after a timeout', async () => {
	fetchQuote.mockRejectedValueOnce(new ApiError('timeout'));
	renderWithProviders(<ProviderScreen />);

	await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));
	await waitForRequests();

	expect(screen.getByText('$680.00')).toBeOnTheScreen();
});

test('an expired link offers Relink', async () => {
	await storeLink({ status: 'expired' });
	fetchQuote.mockRejectedValue(buildApiError(401, 'link_expired'));

	renderWithProviders(<ProviderScreen />);

	expect(await screen.findByRole('button', { name: 'Relink' })).toBeOnTheScreen();
});

describe('a bookmarked provider', () => {
	beforeEach(() => bookmarkProvider());

	test('gets a fresh estimate online, which replaces the snapshot', async () => {
		const estimate = buildEstimate({ yourCost: '280.00' });
		fetchQuote.mockResolvedValue(buildQuoteResponse({ estimate }));

		await renderProvider();

		expect(screen.getByText('$280.00')).toBeOnTheScreen();
		expect(getSnapshot().cost.estimate.yourCost).toBe('280.00');
	});

	test('shows the snapshot offline, labelled "may be out of date"', async () => {
		goOffline();

		await renderProvider();

		expect(screen.getByText('$680.00')).toBeOnTheScreen();
		expect(screen.getByText('may be out of date')).toBeOnTheScreen();
	});

	test('shows the snapshot during an outage', async () => {
		fetchQuote.mockRejectedValue(buildApiError(503));

		await renderProvider();

		expect(screen.getByText(/^Showing what you saved on/)).toBeOnTheScreen();
	});

	test('says when the snapshot is from another plan', async () => {
		await storeLink({ planId: 'gold' });
		goOffline();

		await renderProvider();

		expect(screen.getByText('This is from another plan.')).toBeOnTheScreen();
	});

	test('from an ended plan year says so in place of its deductible', async () => {
		await endPlanYear();
		goOffline();

		await renderProvider();

		expect(screen.getByText('This is from a past plan year.')).toBeOnTheScreen();
		expect(screen.queryByText('Remaining deductible')).toBeNull();
	});

	test('is recorded as out of network in the snapshot after leaving it', async () => {
		fetchQuote.mockRejectedValue(buildApiError(404, 'provider_not_found'));

		await renderProvider();

		expect(getSnapshot().provider.inNetwork).toBe(false);
	});

	test('loses the badge and the estimate after leaving the network', async () => {
		fetchQuote.mockRejectedValue(buildApiError(404, 'provider_not_found'));

		await renderProvider();

		expect(screen.getByText('Not in your network')).toBeOnTheScreen();
		expect(screen.queryByText('In network')).toBeNull();
		expect(screen.queryByText('$680.00')).toBeNull();
	});
});
