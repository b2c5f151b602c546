// Commas must separate thousands: "1,50" could mean 1.50 or 1,500.
const DECIMAL_PATTERN = /^(?=.*\d)(\d{1,3}(,\d{3})+|\d*)(\.\d{0,2})?$/;

function parseDecimal(text) {
	if (!DECIMAL_PATTERN.test(text)) {
		return null;
	}
	const [whole, fraction = ''] = text.replaceAll(',', '').split('.');
	return `${whole || '0'}.${fraction.padEnd(2, '0')}`;
}

/** Parses typed dollars ("$1,500", "1500", "1,500.00") to "1500.00". Returns null if invalid. */
export function parseMoney(text) {
	return parseDecimal(text.trim().replace(/^\$\s*/, ''));
}

/** Parses a typed percentage ("20", "20%") to "20.00". Returns null if invalid. */
export function parsePercent(text) {
	return parseDecimal(text.trim().replace(/\s*%$/, ''));
}
