import {
	buildCostFromQuote,
	buildCostFromRow,
	listCostFigures,
} from '@/lib/estimates/providerCost';
import { removeCostBenefits } from '@/lib/snapshots';
import { buildEstimate, buildQuote, buildQuoteResponse } from '@/tests/fixtures/estimates';
import { buildProviderRow, buildSearchSummary } from '@/tests/fixtures/search';

const buildCost = (overrides) => buildCostFromQuote(buildQuoteResponse(overrides));
const listLabels = (cost) => listCostFigures(cost).map(({ label }) => label);

test('a search row gives the same cost as its quote', () => {
	expect(buildCostFromRow(buildProviderRow(), buildSearchSummary())).toEqual(buildCost());
});

describe('listCostFigures', () => {
	test('shows the copay that the plan states, not the part that is charged', () => {
		const cost = buildCost({ estimate: buildEstimate({ copay: '20.00' }) });

		expect(listCostFigures(cost)).toContainEqual({ label: 'Copay', value: '$50.00' });
	});

	test('says when the deductible does not apply', () => {
		const figures = listCostFigures(buildCost({ quote: buildQuote({ deductibleApplies: false }) }));

		expect(figures).toContainEqual({ label: 'Remaining deductible', value: 'Doesn’t apply' });
	});

	test('omits the benefit figures of uncovered care', () => {
		const cost = buildCost({ estimate: buildEstimate({ isCovered: false }) });

		expect(listLabels(cost)).toEqual(['Average price', 'Estimated plan payment']);
	});

	test('omits removed benefit figures instead of showing zero', () => {
		const cost = removeCostBenefits(buildCost());

		expect(listLabels(cost)).toEqual(['Average price', 'Estimated plan payment']);
	});
});
