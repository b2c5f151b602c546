import { formatCount, formatRating, formatRoundedMoney } from '@/lib/format';

function findCheapestRow(rows) {
	const estimatedRows = rows.filter((row) => row.estimate);
	return estimatedRows.sort((a, b) => a.estimate.yourCost - b.estimate.yourCost)[0];
}

function getPinLabel(rows, cheapestRow) {
	if (cheapestRow) {
		const cost = formatRoundedMoney(cheapestRow.estimate.yourCost);
		return rows.length > 1 ? `${rows.length} from ${cost}` : cost;
	}
	const hasOneRating = rows.length === 1 && rows[0].rating !== null;
	return hasOneRating ? `★ ${formatRating(rows[0].rating)}` : formatCount(rows.length, 'provider');
}

/**
 * Returns one pin for each address, in the order of `rows`. Addresses are compared by position,
 * so the suites of one building share a pin.
 */
export function buildPins(rows) {
	const rowsByPosition = new Map();
	for (const row of rows) {
		const position = `${row.lat},${row.lng}`;
		rowsByPosition.set(position, [...(rowsByPosition.get(position) ?? []), row]);
	}

	return Array.from(rowsByPosition, ([id, pinRows]) => {
		const cheapestRow = findCheapestRow(pinRows);
		return {
			id,
			lat: pinRows[0].lat,
			lng: pinRows[0].lng,
			rows: pinRows,
			label: getPinLabel(pinRows, cheapestRow),
			isLowPrice: cheapestRow?.priceLevel === 'low',
		};
	});
}
