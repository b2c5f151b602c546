import { getResultsHref } from '@/lib/search/searchRoutes';
import { searchEntryParamsSchema, searchSchema, termSchema } from '@/schemas/search';
import { buildSearch } from '@/tests/fixtures/search';

test.each([
	[1, false],
	[2, true],
	[80, true],
	[81, false],
])('a term of %d characters is valid: %s', (length, expected) => {
	expect(termSchema.safeParse('a'.repeat(length)).success).toBe(expected);
});

test('a term loses its stray spaces', () => {
	expect(termSchema.parse('  knee   MRI ')).toBe('knee MRI');
});

test('a radius other than 5, 10, 25 or 50 miles is invalid', () => {
	expect(searchSchema.safeParse(buildSearch({ radiusMiles: 15 })).success).toBe(false);
});

test('a search is read back from its route parameters', () => {
	const search = buildSearch({ termCode: null, city: null });

	const params = Object.fromEntries(new URLSearchParams(getResultsHref(search).params));

	expect(searchSchema.parse(params)).toEqual(search);
});

test('unknown search entry parameters fall back to their defaults', () => {
	const params = searchEntryParamsSchema.parse({ kind: 'dentist', category: 'cars' });

	expect(params).toEqual({ kind: 'service', category: null, term: '' });
});
