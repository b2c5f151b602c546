import { compareAttributes, markLowestCosts } from '@/lib/search/comparison';
import { buildEstimate } from '@/tests/fixtures/estimates';
import { buildProviderRow } from '@/tests/fixtures/search';

const buildRows = (...costs) =>
	costs.map((yourCost) => buildProviderRow({ estimate: yourCost && buildEstimate({ yourCost }) }));

function findCells(label, ...overrides) {
	const attributes = compareAttributes(overrides.map(buildProviderRow));
	return attributes.find((attribute) => attribute.label === label)?.cells;
}

test('the lowest cost is chosen by amount, not alphabetically', () => {
	expect(markLowestCosts(buildRows('1010.00', '430.00'))).toEqual([false, true]);
});

test('an unknown cost is never the lowest', () => {
	expect(markLowestCosts(buildRows(null, '680.00', '430.00'))).toEqual([false, false, true]);
});

test('no cost is the lowest when all are equal', () => {
	expect(markLowestCosts(buildRows('0.00', '0.00'))).toEqual([false, false]);
});

test('the highest rating is the best, and a missing one has no text', () => {
	expect(findCells('Rating', { rating: 4.1 }, { rating: 4.8 }, { rating: null })).toEqual([
		{ text: '4.1 (341)', isBest: false },
		{ text: '4.8 (341)', isBest: true },
		{ text: null, isBest: false },
	]);
});

test('the shortest distance is the best', () => {
	const cells = findCells('Distance', { distanceMiles: 2.4 }, { distanceMiles: 0.9 });

	expect(cells.map((cell) => cell.isBest)).toEqual([false, true]);
});

test('an attribute that no provider has is left out', () => {
	expect(findCells('Average price', { quote: null }, { quote: null })).toBeUndefined();
});
