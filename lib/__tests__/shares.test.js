import {
	buildComparisonShare,
	buildProviderShare,
	buildSearchShare,
	selectShareFields,
} from '@/lib/shares';
import {
	buildEstimate,
	buildProvider,
	buildQuoteResponse,
	buildService,
} from '@/tests/fixtures/estimates';
import { buildProviderRow, buildSearch, buildSearchSummary } from '@/tests/fixtures/search';

const shareProvider = (cost) => buildProviderShare(selectShareFields(buildProvider(), cost));

describe('a provider share', () => {
	test('holds the service, provider, estimate and location, and nothing else', () => {
		expect(shareProvider(buildQuoteResponse()).split('\n')).toEqual([
			'Knee MRI, no contrast at Barton Creek Radiology',
			'My estimated cost: $680.00',
			'2500 Bee Caves Rd, Austin, TX 78746',
			'(512) 555-0142',
			'',
			'An estimate, not a guarantee. Shared from Forecost.',
		]);
	});

	test('mentions no estimate when there is no service', () => {
		expect(shareProvider(null)).not.toMatch(/estimate/i);
	});

	test('gives both amounts of an alternative, without the plan’s terms', () => {
		const alternatives = [{ condition: 'first_visits', visitCount: 3, yourCost: '30.00' }];

		const message = shareProvider(
			buildQuoteResponse({ estimate: buildEstimate({ alternatives }) }),
		);

		expect(message).toContain('My estimated cost: $680.00 or $30.00\n');
	});

	test('gives the condition of preventive care', () => {
		const service = buildService({ preventiveCondition: 'Free as a routine screening.' });

		const message = shareProvider(buildQuoteResponse({ service }));

		expect(message).toContain('Free as a routine screening.');
	});
});

describe('a search share', () => {
	test('names the city, not the typed street address or its coordinates', () => {
		const search = buildSearch({ locationLabel: '12 Oak St, Austin, TX' });

		const message = buildSearchShare(search, buildSearchSummary(), [buildProviderRow()]);

		expect(message.split('\n\n')).toEqual([
			'Knee MRI, no contrast near Austin, TX',
			'Barton Creek Radiology\nMy estimated cost: $680.00\n2500 Bee Caves Rd, Austin, TX 78746',
			'An estimate, not a guarantee. Shared from Forecost.',
		]);
	});

	test('names no location when the city is unknown', () => {
		const search = buildSearch({ locationLabel: '12 Oak St', city: null });

		const message = buildSearchShare(search, buildSearchSummary(), [buildProviderRow()]);

		expect(message).toMatch(/^Knee MRI, no contrast\n/);
	});

	test('gives the condition of preventive care', () => {
		const service = buildService({ preventiveCondition: 'Free as a routine screening.' });

		const message = buildSearchShare(buildSearch(), buildSearchSummary({ service }), [
			buildProviderRow(),
		]);

		expect(message).toContain('Free as a routine screening.');
	});

	test('lists at most five providers', () => {
		const rows = Array.from({ length: 25 }, () => buildProviderRow());

		const message = buildSearchShare(buildSearch(), buildSearchSummary(), rows);

		expect(message.match(/Barton Creek Radiology/g)).toHaveLength(5);
	});
});

test('a comparison share gives no cost for a provider without a price', () => {
	const rows = [buildProviderRow(), buildProviderRow({ name: 'Lakeside', estimate: null })];

	const message = buildComparisonShare(buildSearchSummary(), rows);

	expect(message).toContain('Lakeside\n2500 Bee Caves Rd');
});
