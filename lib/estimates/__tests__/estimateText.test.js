import {
	describeAlternative,
	getCostHeadline,
	listCostCaveats,
} from '@/lib/estimates/estimateText';
import { buildEstimate, buildQuote, buildQuoteResponse } from '@/tests/fixtures/estimates';

test.each([
	['second_tier', null, '$90.00 in your plan’s second tier'],
	['first_visits', 1, '$90.00 for your first visit'],
	['first_visits', 3, '$90.00 within your first 3 visits'],
])('describeAlternative states the %s condition (%s)', (condition, visitCount, expectedText) => {
	expect(describeAlternative({ condition, visitCount, yourCost: '90.00' })).toBe(expectedText);
});

describe('getCostHeadline', () => {
	test('labels uncovered care', () => {
		const estimate = buildEstimate({ isCovered: false, yourCost: '1200.00' });

		const headline = getCostHeadline({ quote: buildQuote(), estimate });

		expect(headline).toEqual({ label: 'Not covered', amount: '$1,200.00' });
	});

	test('is the price while a benefit figure is missing', () => {
		const headline = getCostHeadline({ quote: buildQuote(), estimate: null });

		expect(headline).toEqual({ label: 'Average price', amount: '$1,200.00' });
	});

	test('is null without a price', () => {
		expect(getCostHeadline({ quote: null, estimate: null })).toBeNull();
	});
});

test('listCostCaveats says when an amount is the price and not the member’s cost', () => {
	const caveats = listCostCaveats(buildQuoteResponse({ estimate: null }));

	expect(caveats).toEqual(['Average price, before your benefits']);
});
