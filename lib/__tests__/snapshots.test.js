import { buildSearchSnapshot } from '@/lib/snapshots';
import { buildLink } from '@/tests/fixtures/member';
import { buildProviderPage } from '@/tests/fixtures/search';

test.each([
	['copay', 'other'],
	['oop_max_reached', 'other'],
	['preventive', 'preventive'],
])('a search snapshot stores the uniform cost reason %s as %s', (uniformReason, expected) => {
	const page = buildProviderPage({ costSummary: { uniformReason } });

	const { summary } = buildSearchSnapshot(page, buildLink());

	expect(summary.costSummary.uniformReason).toBe(expected);
});
