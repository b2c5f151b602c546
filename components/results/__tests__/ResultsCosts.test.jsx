import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildEstimate, buildQuote, buildService } from '@/tests/fixtures/estimates';
import { loadLinkedMember } from '@/tests/memberData';
import { pressControl } from '@/tests/pressControl';
import { renderResultsPage } from '@/tests/renderResults';

jest.mock('@/api/providers');
jest.mock('expo-router', () => jest.requireActual('@/tests/routerMock'));

beforeEach(() => loadLinkedMember());

const COST_SUMMARY = {
	providerCount: 24,
	lowestCost: '430.00',
	typicalCost: '702.00',
	highestCost: '1010.00',
	saving: '272.00',
	bins: [{ providerCount: 24, isBelowTypical: false }],
	uniformReason: null,
};

const SCREENING_PAGE = {
	termCode: '45378-screening',
	service: buildService({
		preventiveCondition: 'Free at ages 45 to 75.',
		counterpartCode: '45378',
	}),
	costSummary: { ...COST_SUMMARY, typicalCost: '0.00', uniformReason: 'preventive' },
	groupMembers: [
		{ code: '45378-screening', label: 'Screening colonoscopy', variantLabel: 'Screening' },
		{ code: '45378', label: 'Diagnostic colonoscopy', variantLabel: 'Diagnostic' },
	],
};

describe('a row', () => {
	test.each([
		'Barton Creek Radiology',
		'Facility · Radiology',
		'4.8 (341) · 3.1 mi',
		'2500 Bee Caves Rd, Austin',
		'Your est. cost',
		'$680.00',
		'Typical price',
	])('shows "%s"', async (text) => {
		await renderResultsPage();

		expect(screen.getByText(text)).toBeOnTheScreen();
	});

	test('without a price shows "Estimate unavailable"', async () => {
		await renderResultsPage({ rows: [{ quote: null, estimate: null }] });

		expect(screen.getByText('Estimate unavailable')).toBeOnTheScreen();
	});

	test('of a specialty search says nothing about cost', async () => {
		await renderResultsPage({ rows: [{ quote: null, estimate: null }] }, { kind: 'specialty' });

		expect(screen.queryByText('Estimate unavailable')).not.toBeOnTheScreen();
	});

	test('without reviews or an exact position says so', async () => {
		await renderResultsPage({ rows: [{ rating: null, isPositionApproximate: true }] });

		expect(screen.getByText('No reviews yet · about 3 mi')).toBeOnTheScreen();
	});

	test('of an uncovered service is labelled "Not covered"', async () => {
		await renderResultsPage({ rows: [{ estimate: buildEstimate({ isCovered: false }) }] });

		expect(screen.getByText('Not covered')).toBeOnTheScreen();
	});

	test('with an alternative cost shows both amounts, each with its condition', async () => {
		const alternatives = [{ condition: 'second_tier', yourCost: '910.00' }];

		await renderResultsPage({ rows: [{ estimate: buildEstimate({ alternatives }) }] });

		expect(screen.getByText(/\$910\.00 .* second tier/)).toBeOnTheScreen();
		expect(screen.getByText(/\$680\.00 .* first tier/)).toBeOnTheScreen();
	});
});

test('a missing benefit figure shows the price and asks for the figure', async () => {
	const quote = buildQuote({ missingFigure: 'deductible' });

	await renderResultsPage({ rows: [{ quote, estimate: null }] });

	expect(screen.getByTestId('provider-card')).toHaveTextContent(/Average price\$1,200\.00/);
	expect(screen.getByRole('alert')).toHaveTextContent(/deductible/);
});

test('costs from stale benefits are labelled "may be out of date"', async () => {
	await renderResultsPage({ isStale: true });

	expect(screen.getByText('may be out of date')).toBeOnTheScreen();
});

test('the price range shows the saving and the lowest, typical and highest cost', async () => {
	await renderResultsPage({ totalCount: 24, costSummary: COST_SUMMARY });

	expect(screen.getByText('Save $272 on the typical cost')).toBeOnTheScreen();
	expect(
		screen.getByLabelText('From $430 to $1,010. 24 in network · typical $702'),
	).toBeOnTheScreen();
});

test('one sentence replaces the price range when every cost is the same', async () => {
	const costSummary = { ...COST_SUMMARY, typicalCost: '25.00', uniformReason: 'copay' };

	await renderResultsPage({ costSummary });

	expect(screen.getByText(/You pay \$25 at every provider/)).toBeOnTheScreen();
	expect(screen.queryByText(/typical cost/)).not.toBeOnTheScreen();
});

describe('a screening', () => {
	test('shows the condition under which it is free', async () => {
		await renderResultsPage(SCREENING_PAGE);

		expect(screen.getByText('Free at ages 45 to 75.')).toBeOnTheScreen();
	});

	test('leads to the results of its diagnostic version', async () => {
		await renderResultsPage(SCREENING_PAGE);

		await pressControl('See the diagnostic cost');

		expect(router.push.mock.lastCall[0].params).toMatchObject({ termCode: '45378' });
	});
});
