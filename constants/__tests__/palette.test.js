import palette from '@/constants/palette.json';

const WCAG_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
	['muted-foreground', 'card'],
	['link', 'card'],
	['link', 'accent'],
	['success', 'raised'],
	['success', 'success-background'],
	['warning', 'warning-background'],
	['destructive', 'card'],
	['foreground', 'track'],
	['primary-foreground', 'primary'],
	['primary-foreground', 'destructive-fill'],
];

function getLuminance(hexColor) {
	const [red, green, blue] = hexColor
		.match(/\w\w/g)
		.map((digits) => parseInt(digits, 16) / 255)
		.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
	const luminances = hexColors.map(getLuminance);
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('both schemes define the same colors', () => {
	expect(Object.keys(palette.dark)).toEqual(Object.keys(palette.light));
});

describe.each(Object.entries(palette))('in the %s scheme', (_scheme, colors) => {
	test.each(TEXT_PAIRS)('%s text on %s meets WCAG AA', (text, background) => {
		expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(
			WCAG_TEXT_CONTRAST,
		);
	});
});
