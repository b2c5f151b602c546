import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const MINUS_SIGN = '\u2212';
const USD = { style: 'currency', currency: 'USD' };
const centsFormat = new Intl.NumberFormat('en-US', USD);
const dollarsFormat = new Intl.NumberFormat('en-US', {
	...USD,
	minimumFractionDigits: 0,
	maximumFractionDigits: 0,
});
const countFormat = new Intl.NumberFormat('en-US');

/** Formats a decimal string with cents: `'1200.00'` is "$1,200.00". */
export function formatMoney(amount) {
	return centsFormat.format(Number(amount)).replace('-', MINUS_SIGN);
}

/** Formats a decimal string exactly, omitting zero cents: "$500", "$12.50". */
export function formatShortMoney(amount) {
	return Number.isInteger(Number(amount)) ? formatRoundedMoney(amount) : formatMoney(amount);
}

/** Formats a decimal string to the nearest dollar, for map pins and chart labels. */
export function formatRoundedMoney(amount) {
	return dollarsFormat.format(Number(amount));
}

/** Formats a 0-100 decimal string: `'20.00'` is "20%". */
export function formatPercent(percent) {
	return `${Number(percent)}%`;
}

/** Formats an integer with separators: "1,204". */
export function formatNumber(count) {
	return countFormat.format(count);
}

/** Formats a count with a regular noun: "1 review", "1,204 reviews". */
export function formatCount(count, noun) {
	return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats miles: "2.4 mi", or "about 2 mi" when `isApproximate`. */
export function formatDistance(miles, isApproximate = false) {
	return isApproximate ? `about ${Math.max(1, Math.round(miles))} mi` : `${miles.toFixed(1)} mi`;
}

/** Formats a 1-5 rating with one decimal. */
export function formatRating(rating) {
	return rating.toFixed(1);
}

/** Formats an RFC 3966 number: `'+1-512-555-0142;ext=12'` is "(512) 555-0142 ext. 12". */
export function formatPhone(phone) {
	return phone.replace(/^\+1-(\d{3})-/, '($1) ').replace(';ext=', ' ext. ');
}

// parseISO reads a date-only string as local midnight, whereas `new Date` reads it as UTC
// and shifts it to the previous day in US time zones.
function formatIsoDate(isoDate, pattern) {
	return format(parseISO(isoDate), pattern);
}

/** Formats an ISO date or timestamp as "Dec 18, 2026". */
export function formatDate(isoDate) {
	return formatIsoDate(isoDate, 'MMM d, yyyy');
}

/** Formats an ISO date or timestamp as "Dec 18". */
export function formatShortDate(isoDate) {
	return formatIsoDate(isoDate, 'MMM d');
}

/** Formats an ISO date or timestamp as "December 2026". */
export function formatMonth(isoDate) {
	return formatIsoDate(isoDate, 'MMMM yyyy');
}

/** Formats an ISO timestamp in local time: "As of Jan 8, 9:12 AM". */
export function formatAsOf(isoTimestamp) {
	return `As of ${formatIsoDate(isoTimestamp, 'MMM d, h:mm a')}`;
}

/** Joins the non-empty `parts` with a middle dot: "Facility · Radiology". */
export function joinDetails(...parts) {
	return parts.filter(Boolean).join(' · ');
}
