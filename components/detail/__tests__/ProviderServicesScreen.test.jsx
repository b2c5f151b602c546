import { fireEvent, screen } from '@testing-library/react-native';

import { fetchProvider, fetchProviderServices } from '@/api/providers';
import ProviderServicesScreen from '@/app/providers/[id]/services';
import { buildProvider, buildQuoteResponse, buildService } from '@/tests/fixtures/estimates';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError } from '@/tests/stubApi';

jest.mock('@/api/providers');
jest.mock('@/hooks/benefits/useBenefits', () => ({ useBenefits: () => ({ isStale: false }) }));
jest.mock('expo-router', () => ({
	Stack: { Screen: () => null },
	useLocalSearchParams: () => ({ id: 'barton' }),
}));

function buildPage(labels, nextCursor = null) {
	const items = labels.map((label) =>
		buildQuoteResponse({ service: buildService({ code: label, label }) }),
	);
	return { items, totalCount: items.length, nextCursor };
}

beforeEach(() => fetchProvider.mockResolvedValue(buildProvider()));

test('loads the next page at the end of the list', async () => {
	fetchProviderServices.mockResolvedValueOnce(buildPage(['Knee MRI'], 'cursor'));
	fetchProviderServices.mockResolvedValueOnce(buildPage(['Brain MRI']));
	renderWithProviders(<ProviderServicesScreen />);

	fireEvent(await screen.findByText('Knee MRI'), 'endReached');

	expect(await screen.findByText('Brain MRI')).toBeOnTheScreen();
});

test('says when no service matches the search text', async () => {
	fetchProviderServices.mockImplementation(async (_id, { q }) => buildPage(q ? [] : ['Knee MRI']));
	renderWithProviders(<ProviderServicesScreen />);

	fireEvent.changeText(screen.getByRole('searchbox'), 'surgery');

	expect(await screen.findByText('No priced service matches')).toBeOnTheScreen();
});

test('an outage does not read as an empty list', async () => {
	fetchProviderServices.mockRejectedValue(buildApiError(503));

	renderWithProviders(<ProviderServicesScreen />);

	expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
