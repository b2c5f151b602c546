import { screen } from '@testing-library/react-native';

import { fetchQuote } from '@/api/providers';
import CompareProvidersScreen from '@/app/compare';
import { openComparison } from '@/hooks/search/useComparison';
import { buildQuoteResponse, buildService } from '@/tests/fixtures/estimates';
import { buildProviderPage, buildSearch } from '@/tests/fixtures/search';
import { stubProviderApi, waitForRequests } from '@/tests/providerApi';
import { renderWithProviders } from '@/tests/renderWithProviders';

jest.mock('@/api/providers');
jest.mock('expo-router', () => jest.requireActual('@/tests/routerMock'));

async function renderComparison(service = buildService()) {
	const { items, summary } = buildProviderPage({ rows: [{}, {}], service });
	openComparison({ search: buildSearch(), summary, rows: items });
	renderWithProviders(<CompareProvidersScreen />);
	await waitForRequests();
}

beforeEach(stubProviderApi);

test('a screening shows the condition under which it is free', async () => {
	await renderComparison(buildService({ preventiveCondition: 'Free at ages 45 to 75.' }));

	expect(screen.getByText('Free at ages 45 to 75.')).toBeOnTheScreen();
});

test('costs that were quoted from stale benefits are labelled "may be out of date"', async () => {
	fetchQuote.mockResolvedValue(buildQuoteResponse({ benefits: { isStale: true } }));

	await renderComparison();

	expect(screen.getByText('may be out of date')).toBeOnTheScreen();
});
