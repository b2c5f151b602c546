import { screen } from '@testing-library/react-native';

import { fetchProviderServices, fetchQuote, fetchReviews } from '@/api/providers';
import ProviderScreen from '@/app/providers/[id]/index';
import {
	buildEstimate,
	buildLine,
	buildProvider,
	buildQuoteResponse,
	buildService,
} from '@/tests/fixtures/estimates';
import { loadLinkedMember } from '@/tests/memberData';
import { pressControl } from '@/tests/pressControl';
import { stubProviderApi, waitForRequests } from '@/tests/providerApi';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError } from '@/tests/stubApi';

jest.mock('@/api/providers');
jest.mock('@/hooks/benefits/useBenefits', () => ({ useBenefits: () => ({ isStale: false }) }));
jest.mock('expo-router', () => ({
	useLocalSearchParams: () => ({ id: 'barton', service: '73721' }),
}));

async function renderProvider(overrides) {
	fetchQuote.mockResolvedValue(buildQuoteResponse(overrides));
	const { adapters } = renderWithProviders(<ProviderScreen />);
	await screen.findByText('In network');
	await waitForRequests();
	return adapters;
}

function buildReviewPage(ids, nextCursor) {
	const items = ids.map((id) => ({ id, stars: 5, text: `Review ${id}`, date: '2026-12-18' }));
	return { items, nextCursor };
}

beforeEach(async () => {
	stubProviderApi();
	await loadLinkedMember();
});

test.each([
	'Average price: $1,200.00',
	'Remaining deductible: $500.00',
	'Copay: $50.00',
	'Coinsurance: 20%',
	'Estimated plan payment: $520.00',
	'Your estimated cost · Knee MRI: $680.00',
])('the cost card shows "%s"', async (figure) => {
	await renderProvider();

	expect(screen.getByLabelText(figure)).toBeOnTheScreen();
});

test('the cost card says when the out-of-pocket maximum caps the cost', async () => {
	const lines = [buildLine('oop_max', '-380.00', '300.00')];

	await renderProvider({ estimate: buildEstimate({ lines }) });

	expect(screen.getByText('Capped by your out-of-pocket max.')).toBeOnTheScreen();
});

test('a service without a price reads "Estimate unavailable"', async () => {
	await renderProvider({ quote: null, estimate: null });

	expect(screen.getByText('Estimate unavailable')).toBeOnTheScreen();
});

test('cached benefits are labelled "may be out of date"', async () => {
	await renderProvider({ benefits: { isStale: true } });

	expect(screen.getByText('may be out of date')).toBeOnTheScreen();
});

test('Call is hidden without a phone number', async () => {
	await renderProvider({ provider: buildProvider({ phone: null }) });

	expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('a phone that cannot call shows the number', async () => {
	const adapters = await renderProvider();
	adapters.openUrl.mockRejectedValue(new Error('No dialer'));

	await pressControl('Call');

	expect(await screen.findByText('Couldn’t start a call to (512) 555-0142.')).toBeOnTheScreen();
});

test('an unknown new-patient status is not shown as a refusal', async () => {
	await renderProvider({ provider: buildProvider({ acceptsNewPatients: null }) });

	expect(screen.queryByText(/new patients/)).toBeNull();
});

test('the provider’s other services show the member’s cost', async () => {
	const service = buildService({ code: '70551', label: 'Brain MRI' });
	const items = [buildQuoteResponse({ service })];
	fetchProviderServices.mockResolvedValue({ items, totalCount: 1, nextCursor: null });

	await renderProvider();

	expect(await screen.findByRole('button', { name: /Brain MRI/ })).toHaveTextContent(/\$680\.00/);
});

describe('reviews', () => {
	test('"More" appends the next page, and disappears after the last', async () => {
		fetchReviews.mockResolvedValueOnce(buildReviewPage(['1', '2'], 'cursor'));
		fetchReviews.mockResolvedValueOnce(buildReviewPage(['3'], null));
		await renderProvider();

		await pressControl('More');

		await screen.findByText('Review 3');
		expect(screen.getAllByText(/^Review \d/)).toHaveLength(3);
		expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
	});

	test('an empty list reads "No reviews yet"', async () => {
		await renderProvider();

		expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
	});

	test('an outage does not read as "No reviews yet"', async () => {
		fetchReviews.mockRejectedValue(buildApiError(503));

		await renderProvider();

		expect(await screen.findByText('Couldn’t load reviews.')).toBeOnTheScreen();
	});
});

describe('Share', () => {
	test('shares the image of the estimate card', async () => {
		const adapters = await renderProvider();

		await pressControl('Share');
		await pressControl('Share image');

		expect(adapters.shareImage).toHaveBeenCalledWith({ current: expect.anything() });
	});

	test('shares the estimate as text', async () => {
		const adapters = await renderProvider();

		await pressControl('Share');
		await pressControl('Share as text');

		expect(adapters.shareText).toHaveBeenCalledWith(expect.stringContaining('$680.00'));
	});

	test('shares text at once when there is no estimate', async () => {
		const adapters = await renderProvider({ quote: null, estimate: null });

		await pressControl('Share');

		expect(adapters.shareText).toHaveBeenCalledWith(expect.stringContaining('Barton Creek'));
	});
});
