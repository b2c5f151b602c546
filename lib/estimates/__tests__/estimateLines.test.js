import {
	describeMemberLines,
	describePlanLine,
	getCostSegments,
} from '@/lib/estimates/estimateLines';
import { buildEstimate, buildLine, buildQuote } from '@/tests/fixtures/estimates';

const describeLines = (lines, quote = buildQuote()) =>
	describeMemberLines(quote, buildEstimate({ lines }));

describe('describeMemberLines', () => {
	test.each([
		['deductible', '300.00', '500.00', '$500.00 is left. You pay this first.'],
		['copay', '50.00', '50.00', 'Your flat fee for imaging.'],
		[
			'copay',
			'20.00',
			'50.00',
			'Part of your $50.00 flat fee, as you never pay more than the price.',
		],
		[
			'oop_max',
			'-380.00',
			'300.00',
			'Your yearly maximum is $300.00 away, and you never pay past it.',
		],
		['oop_max', '-680.00', '0.00', 'You’ve already paid the most you can this year.'],
	])('explains a %s line of %s against %s', (kind, amount, baseAmount, explanation) => {
		const rows = describeLines([buildLine(kind, amount, baseAmount)]);

		expect(rows).toMatchObject([{ amount, explanation }]);
	});

	test('names the part of each line in a procedure billed in two parts', () => {
		const quote = buildQuote({ parts: [{ kind: 'facility' }, { kind: 'physician' }] });
		const lines = [
			buildLine('copay', '250.00', '250.00', { benefitCategory: 'surgery_facility' }),
			buildLine('copay', '60.00', '60.00', { benefitCategory: 'surgery_physician' }),
		];

		const rows = describeLines(lines, quote);

		expect(rows.map(({ title }) => title)).toEqual(['Copay (facility)', 'Copay (doctor)']);
	});

	test('explains a cost of zero, which has no lines', () => {
		const quote = buildQuote({ benefitCategory: 'preventive' });

		const rows = describeMemberLines(quote, buildEstimate({ lines: [], yourCost: '0.00' }));

		expect(rows).toMatchObject([{ title: 'Covered in full', amount: '0.00' }]);
	});
});

test.each([
	['680.00', '520.00', 'Larkspur pays the rest.'],
	['1200.00', '0.00', 'Larkspur pays nothing toward this.'],
	['0.00', '1200.00', 'Larkspur pays the whole price.'],
])('describePlanLine explains a split of %s and %s', (yourCost, planPays, expectedText) => {
	expect(describePlanLine({ yourCost, planPays }, 'Larkspur').explanation).toBe(expectedText);
});

describe('getCostSegments', () => {
	test('narrows the member’s segments to a capped cost', () => {
		const segments = getCostSegments(buildEstimate({ yourCost: '340.00', planPays: '860.00' }));

		expect(segments.map(({ value }) => Number(value))).toEqual([250, 25, 65, 860]);
	});

	test('has one member segment when the benefit figures were removed', () => {
		const segments = getCostSegments({ isCovered: true, yourCost: '680.00', planPays: '520.00' });

		expect(segments.map(({ value }) => value)).toEqual(['680.00', '520.00']);
	});
});
