import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fetchComparison, fetchQuote } from '@/api/providers';
import BreakdownScreen from '@/app/providers/[id]/breakdown';
import { getProviderHref } from '@/lib/providers/providerRoutes';
import {
	buildEstimate,
	buildLine,
	buildQuote,
	buildQuoteResponse,
	buildService,
} from '@/tests/fixtures/estimates';
import { buildCategoryBenefit, buildRule, buildUnreadBenefits } from '@/tests/fixtures/member';
import { buildProviderRow } from '@/tests/fixtures/search';
import { loadLinkedMember } from '@/tests/memberData';
import { stubProviderApi, waitForRequests } from '@/tests/providerApi';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError } from '@/tests/stubApi';

jest.mock('@/api/providers');
jest.mock('expo-router', () => ({
	router: { push: jest.fn() },
	Stack: { Screen: () => null },
	useLocalSearchParams: () => ({ id: 'barton', service: '73721' }),
}));

async function renderBreakdown(overrides) {
	fetchQuote.mockResolvedValue(buildQuoteResponse(overrides));
	renderWithProviders(<BreakdownScreen />);
	await screen.findByText('What the price includes');
	await waitForRequests();
}

beforeEach(async () => {
	stubProviderApi();
	await loadLinkedMember();
});

test.each([
	'Coinsurance, 20%: $130.00. Your share of the other $650.00.',
	'Estimated plan payment: $520.00. Larkspur Health pays the rest.',
	'Contracted prices: $1,100.00 to $1,300.00',
	'Prices from: January 2027',
	'Latest claim: Jan 6, 2027',
])('reads out "%s"', async (label) => {
	await renderBreakdown();

	expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

const UNCAPPED_RULES = [buildCategoryBenefit({ rule: buildRule({ oopMaxApplies: false }) })];
const TYPICAL_PARTS = [{ kind: 'interpretation', amount: '160.00', isTypical: true }];

test.each([
	['You may need a referral', { quote: buildQuote({ needsReferral: true }) }],
	['Prior authorization is usual', { service: buildService({ needsPriorAuthorization: true }) }],
	['You may also get a facility fee', { quote: buildQuote({ mayAddFacilityFee: true }) }],
	['Typical for your state', { quote: buildQuote({ parts: TYPICAL_PARTS }) }],
	['Anesthesia and pathology', { service: buildService({ pricingType: 'procedure' }) }],
	['out-of-pocket max doesn’t limit this cost', { benefits: { rules: UNCAPPED_RULES } }],
	['may be out of date', { benefits: { isStale: true } }],
])('warns "%s" when it applies', async (warning, overrides) => {
	await renderBreakdown(overrides);

	expect(screen.getByText(warning, { exact: false })).toBeOnTheScreen();
});

test('says when the claims were never read', async () => {
	await renderBreakdown({ benefits: buildUnreadBenefits() });

	expect(screen.getByLabelText('Your claims: Couldn’t be read')).toBeOnTheScreen();
});

test('omits the month of the prices when it is unknown', async () => {
	await renderBreakdown({ quote: buildQuote({ pricesAsOf: null }) });

	expect(screen.queryByText('Prices from')).toBeNull();
});

test('says whom the estimate is for', async () => {
	await renderBreakdown();

	expect(screen.getByText(/for the member who linked the plan/)).toBeOnTheScreen();
});

test('shows the cost after the plan resets', async () => {
	await renderBreakdown();

	expect(screen.getByText('After your plan resets: $1,200.00')).toBeOnTheScreen();
});

test('does not repeat a cost that the reset leaves unchanged', async () => {
	await renderBreakdown({ costAfterReset: '680.00' });

	expect(screen.getByText('Same cost after your plan resets')).toBeOnTheScreen();
});

test('labels uncovered care', async () => {
	const lines = [buildLine('not_covered', '1200.00', '1200.00')];

	await renderBreakdown({ estimate: buildEstimate({ isCovered: false, lines }) });

	expect(screen.getByLabelText(/^Not covered: \$1,200\.00/)).toBeOnTheScreen();
});

test('shows both amounts when the network tier is unknown', async () => {
	const alternatives = [{ condition: 'second_tier', yourCost: '900.00' }];

	await renderBreakdown({ estimate: buildEstimate({ alternatives }) });

	expect(screen.getByLabelText('$680.00 in your plan’s first tier')).toBeOnTheScreen();
	expect(screen.getByLabelText('$900.00 in your plan’s second tier')).toBeOnTheScreen();
});

test('shows the price and asks for a missing figure', async () => {
	await renderBreakdown({ quote: buildQuote({ missingFigure: 'deductible' }), estimate: null });

	expect(screen.getByLabelText('Average price: $1,200.00')).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Check your benefits' })).toBeOnTheScreen();
	expect(screen.queryByLabelText(/Your estimated cost/)).toBeNull();
});

test('links to a clearly cheaper provider', async () => {
	const provider = buildProviderRow({ id: 'lakeside', name: 'Lakeside' });
	fetchComparison.mockResolvedValue({ cheaperOption: { provider, saving: '250.00' } });
	await renderBreakdown();

	await userEvent.press(await screen.findByText('Save $250 at Lakeside'));

	expect(router.push).toHaveBeenCalledWith(getProviderHref('lakeside', { service: '73721' }));
});

test('"What to ask when you call" gives the billing code and the NPI', async () => {
	await renderBreakdown();

	await userEvent.press(screen.getByText('What to ask when you call'));

	expect(screen.getByLabelText('Billing code: 73721')).toBeOnTheScreen();
	expect(screen.getByLabelText('Provider ID (NPI): 1234567893')).toBeOnTheScreen();
});

test.each([
	'Your bill follows the care you get',
	'An estimate doesn’t promise coverage',
	'Out-of-network bills aren’t counted',
	'Preventive care may be free',
])('"Learn more" says "%s"', async (disclosure) => {
	await renderBreakdown();

	await userEvent.press(screen.getByText('Learn more'));

	expect(screen.getByText(disclosure)).toBeOnTheScreen();
});

test('says when the provider has left the network', async () => {
	fetchQuote.mockRejectedValue(buildApiError(404, 'provider_not_found'));

	renderWithProviders(<BreakdownScreen />);

	expect(await screen.findByText('Not in your network')).toBeOnTheScreen();
});
