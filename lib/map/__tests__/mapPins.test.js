import { buildPins, selectLabelledPins } from '@/lib/map/mapPins';
import { buildEstimate } from '@/tests/fixtures/estimates';
import { buildProviderRow } from '@/tests/fixtures/search';

const buildRow = (yourCost, overrides) =>
	buildProviderRow({ estimate: yourCost && buildEstimate({ yourCost }), ...overrides });

const getLabels = (rows, kind = 'service') => buildPins(rows, kind).map((pin) => pin.label);

test('each address has a pin with the cost in whole dollars', () => {
	const rows = [buildRow('430.00', { lat: 30.1 }), buildRow('1009.60', { lat: 30.2 })];

	expect(getLabels(rows)).toEqual(['$430', '$1,010']);
});

test('providers at one address share a pin with their count and lowest cost', () => {
	const rows = [buildRow('1000.00'), buildRow('690.00'), buildRow(null)];

	expect(getLabels(rows)).toEqual(['3 from $690']);
});

test('a price that is not the member’s cost is labelled as a price', () => {
	expect(getLabels([buildRow(null)])).toEqual(['Price $1,200']);
});

test('a pin without a price says so', () => {
	expect(getLabels([buildRow(null, { quote: null })])).toEqual(['No price']);
});

test('a specialist’s pin shows the rating', () => {
	expect(getLabels([buildRow(null)], 'specialty')).toEqual(['★ 4.8']);
});

test('a pin of several specialists counts them', () => {
	expect(getLabels([buildRow(null), buildRow(null)], 'specialty')).toEqual(['2 providers']);
});

describe('of two nearby pins', () => {
	const pins = [
		{ label: '$430', lat: 30, lng: -97.7 },
		{ label: '$680', lat: 30, lng: -97.71 },
	];

	test('only the first is labelled while their labels would overlap', () => {
		expect(selectLabelledPins(pins, { latitude: 30, longitudeDelta: 1 }, 390)).toEqual([pins[0]]);
	});

	test('both are labelled after zooming in', () => {
		expect(selectLabelledPins(pins, { latitude: 30, longitudeDelta: 0.02 }, 390)).toEqual(pins);
	});
});
