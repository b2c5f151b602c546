import {
	formatAsOf,
	formatCount,
	formatDate,
	formatDistance,
	formatMoney,
	formatPercent,
	formatPhone,
	formatRating,
	formatRoundedMoney,
	formatShortMoney,
	joinDetails,
} from '@/lib/format';

describe('money', () => {
	test('is shown in US dollars with cents', () => {
		expect(formatMoney('1200.00')).toBe('$1,200.00');
	});

	test('has a minus sign, not a hyphen, when negative', () => {
		expect(formatMoney('-380.00')).toBe('\u2212$380.00');
	});

	test('omits zero cents in the short form', () => {
		expect(formatShortMoney('500.00')).toBe('$500');
	});

	test('keeps other cents in the short form', () => {
		expect(formatShortMoney('12.50')).toBe('$12.50');
	});

	test('is the nearest dollar in the rounded form', () => {
		expect(formatRoundedMoney('1009.50')).toBe('$1,010');
	});
});

describe('a date', () => {
	test('without a time is local midnight, so it keeps its day in every time zone', () => {
		expect(formatAsOf('2028-01-01')).toBe('As of Jan 1, 12:00 AM');
	});

	test('names the month, day and year', () => {
		expect(formatDate('2026-12-18')).toBe('Dec 18, 2026');
	});

	test('with a time is shown in the local time zone', () => {
		const timestamp = new Date(2027, 0, 8, 9, 12).toISOString();

		expect(formatAsOf(timestamp)).toBe('As of Jan 8, 9:12 AM');
	});
});

describe('a distance', () => {
	test('has one decimal', () => {
		expect(formatDistance(2.44)).toBe('2.4 mi');
	});

	test('is whole miles, and never zero, when approximate', () => {
		expect(formatDistance(0.2, true)).toBe('about 1 mi');
	});
});

describe('a phone number', () => {
	test('is in US format', () => {
		expect(formatPhone('+1-512-555-0142')).toBe('(512) 555-0142');
	});

	test('keeps its extension', () => {
		expect(formatPhone('+1-512-555-0142;ext=12')).toBe('(512) 555-0142 ext. 12');
	});
});

test('a percentage has no trailing zeros', () => {
	expect(formatPercent('20.00')).toBe('20%');
});

test('a rating always has one decimal', () => {
	expect(formatRating(4)).toBe('4.0');
});

test.each([
	[1, '1 review'],
	[1204, '1,204 reviews'],
])('a count of %d reads "%s"', (count, expected) => {
	expect(formatCount(count, 'review')).toBe(expected);
});

test('joined details skip missing parts', () => {
	expect(joinDetails('Facility', undefined, 'Radiology')).toBe('Facility · Radiology');
});
