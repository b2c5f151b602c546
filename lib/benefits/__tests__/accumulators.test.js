import { describeProgress, describeSource } from '@/lib/benefits/accumulators';
import { buildAccumulator } from '@/tests/fixtures/member';

test('states what is left, what is met and the source', () => {
	expect(describeProgress(buildAccumulator('2000.00', '1500.00', '500.00'))).toEqual({
		valueLabel: '$500 left',
		caption: '$1,500 of $2,000 met · From your claims',
	});
});

test.each([
	['a fully met total', buildAccumulator('2000.00', '2000.00', '0.00'), 'Met'],
	['a total of zero', buildAccumulator('0.00', null, '0.00'), '$0'],
	['an unknown amount met', buildAccumulator('2000.00'), 'Not known'],
	['an unknown total', buildAccumulator(null, '100.00'), 'Not known'],
])('labels %s', (_, accumulator, expected) => {
	expect(describeProgress(accumulator).valueLabel).toBe(expected);
});

test('dates a correction', () => {
	expect(describeSource('member', '2027-01-08')).toBe('You entered this on Jan 8');
});
