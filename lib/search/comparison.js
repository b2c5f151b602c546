import { describeAlternative } from '@/lib/estimates/estimateText';
import { formatDistance, formatMoney, formatNumber, formatRating } from '@/lib/format';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

const BILL_COUNT_LABELS = { 1: 'One', 2: 'Two' };

// `pickBest` is present where one value is better than another.
const ATTRIBUTES = [
	{
		label: 'Or you may pay',
		getValue: (row) => row.estimate?.alternatives.map(describeAlternative).join('\n') || null,
	},
	{
		label: 'Average price',
		getValue: (row) => row.quote?.averagePrice,
		formatValue: formatMoney,
		pickBest: Math.min,
	},
	{ label: 'Plan pays', getValue: (row) => row.estimate?.planPays, formatValue: formatMoney },
	{
		label: 'Deductible left afterwards',
		getValue: (row) => row.estimate?.deductibleRemainingAfter,
		formatValue: formatMoney,
	},
	{
		label: 'Rating',
		getValue: (row) => row.rating,
		formatValue: (rating, row) => `${formatRating(rating)} (${formatNumber(row.reviewCount)})`,
		pickBest: Math.max,
	},
	{
		label: 'Distance',
		getValue: (row) => row.distanceMiles,
		formatValue: (miles, row) => formatDistance(miles, row.isPositionApproximate),
		pickBest: Math.min,
	},
	{
		label: 'Bills to expect',
		getValue: (row) => row.quote?.parts.length,
		formatValue: (billCount) => BILL_COUNT_LABELS[billCount],
	},
	{
		label: 'Accepting new patients',
		getValue: (row) => (row.type === 'doctor' ? row.acceptsNewPatients : null),
		formatValue: (isAccepting) => (isAccepting ? 'Yes' : 'No'),
	},
	{
		label: 'Languages',
		getValue: (row) => (row.type === 'doctor' && row.languages.join(', ')) || null,
	},
];

/** Returns whether each value is the best. None is when the known values are all equal. */
function markBestValues(values, pickBest) {
	const numbers = values.filter((value) => value !== null).map(Number);
	const best = pickBest && new Set(numbers).size > 1 ? pickBest(...numbers) : null;
	return values.map((value) => value !== null && Number(value) === best);
}

/** Returns, for each of `rows`, whether it costs the member least. */
export function markLowestCosts(rows) {
	const costs = rows.map((row) => row.estimate?.yourCost ?? null);
	return markBestValues(costs, Math.min);
}

/**
 * Returns the attributes that are known for at least one of `rows`, with one cell for each row.
 * @returns {{ label: string, cells: { text: string | null, isBest: boolean }[] }[]}
 */
export function compareAttributes(rows) {
	const attributes = ATTRIBUTES.map(({ label, getValue, formatValue = String, pickBest }) => {
		const values = rows.map((row) => getValue(row) ?? null);
		const bestFlags = markBestValues(values, pickBest);
		const cells = values.map((value, index) => ({
			text: value === null ? null : formatValue(value, rows[index]),
			isBest: bestFlags[index],
		}));
		return { label, cells };
	});
	return attributes.filter(({ cells }) => cells.some((cell) => cell.text !== null));
}
