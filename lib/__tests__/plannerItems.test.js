import { listItemNotes, matchesItems } from '@/lib/plannerItems';
import { buildItemEstimate } from '@/tests/fixtures/planner';

const MRI = { providerId: 'barton', serviceCode: '73721', quantity: 1 };
const THERAPY = { providerId: 'zilker', serviceCode: '97110', quantity: 8 };

describe('matchesItems', () => {
	const estimate = { items: [MRI, THERAPY].map(buildItemEstimate) };

	test('accepts the items that were estimated', () => {
		expect(matchesItems(estimate, [MRI, THERAPY])).toBe(true);
	});

	test.each([
		['order', [THERAPY, MRI]],
		['quantity', [MRI, { ...THERAPY, quantity: 9 }]],
		['length', [MRI]],
	])('rejects a list with another %s', (_difference, items) => {
		expect(matchesItems(estimate, items)).toBe(false);
	});
});

test.each([
	['Not counted: no price here anymore', { status: 'no_price' }],
	['Not counted: not in your network', { status: 'out_of_network' }],
	['Reaches your out-of-pocket max', { meetsOopMax: true }],
	['Not covered by your plan', { quantity: 2, uncoveredVisitCount: 2 }],
	['3 visits over your plan’s limit, at full price', { quantity: 8, uncoveredVisitCount: 3 }],
])('listItemNotes says "%s"', (text, overrides) => {
	const notes = listItemNotes(buildItemEstimate({ meetsDeductible: false, ...overrides }));

	expect(notes).toMatchObject([{ text }]);
});
