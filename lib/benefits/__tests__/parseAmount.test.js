import { parseMoney, parsePercent } from '@/lib/benefits/parseAmount';

test.each(['$1,500', '1500', '1,500.00', ' $ 1500. ', '1500.0'])('parses %j as 1500.00', (text) => {
	expect(parseMoney(text)).toBe('1500.00');
});

test('parses cents without a leading zero', () => {
	expect(parseMoney('.5')).toBe('0.50');
});

test.each(['', '$', '.', '-5', '1,50', '1.500', '1 500', '1e3', '20%', 'abc'])(
	'refuses %j as money',
	(text) => {
		expect(parseMoney(text)).toBeNull();
	},
);

test.each(['20', '20%', ' 20.0 % '])('parses %j as 20 percent', (text) => {
	expect(parsePercent(text)).toBe('20.00');
});
