// Callers mock '@/api/providers' and 'expo-router'.
import { screen, waitFor } from '@testing-library/react-native';

import { fetchProviders } from '@/api/providers';
import { Results } from '@/components/results/Results';
import { buildProviderPage, buildSearch } from '@/tests/fixtures/search';
import { renderWithProviders } from '@/tests/renderWithProviders';

/** Renders Results for the reply that `fetchProviders` is mocked with, and waits for it. */
export async function renderResults(search) {
	const { adapters } = renderWithProviders(<Results search={buildSearch(search)} />);
	await waitFor(() => expect(screen.queryByLabelText('Loading providers')).not.toBeOnTheScreen());
	return adapters;
}

/** Renders Results for a first page that has `rows`, `nextCursor` and the summary's fields. */
export function renderResultsPage(page, search) {
	fetchProviders.mockResolvedValue(buildProviderPage(page));
	return renderResults(search);
}

export function getLastSearchParams() {
	return fetchProviders.mock.lastCall[0];
}
