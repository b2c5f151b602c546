import { formatCount, formatRating, formatRoundedMoney } from '@/lib/format';
import { getLongitudeRatio } from '@/lib/map/mapRegion';

// The approximate size of a PricePin, in points.
const PIN_HEIGHT = 34;
const PIN_PADDING_WIDTH = 30;
const CHARACTER_WIDTH = 8;

function findCheapestRow(rows) {
	const estimatedRows = rows.filter((row) => row.estimate);
	return estimatedRows.sort((a, b) => a.estimate.yourCost - b.estimate.yourCost)[0];
}

function getCostLabel(rows) {
	const cheapestRow = findCheapestRow(rows);
	if (cheapestRow) {
		const cost = formatRoundedMoney(cheapestRow.estimate.yourCost);
		return rows.length > 1 ? `${rows.length} from ${cost}` : cost;
	}
	if (rows.length > 1) {
		return formatCount(rows.length, 'provider');
	}
	return rows[0].quote ? `Price ${formatRoundedMoney(rows[0].quote.averagePrice)}` : 'No price';
}

function getRatingLabel(rows) {
	const hasOneRating = rows.length === 1 && rows[0].rating !== null;
	return hasOneRating ? `★ ${formatRating(rows[0].rating)}` : formatCount(rows.length, 'provider');
}

/**
 * Returns one pin for each address, in the order of `rows`, for a search of `kind`. Addresses are
 * compared by position, so the suites of one building share a pin.
 */
export function buildPins(rows, kind) {
	const rowsByPosition = new Map();
	for (const row of rows) {
		const position = `${row.lat},${row.lng}`;
		rowsByPosition.set(position, [...(rowsByPosition.get(position) ?? []), row]);
	}

	return Array.from(rowsByPosition, ([id, pinRows]) => ({
		id,
		lat: pinRows[0].lat,
		lng: pinRows[0].lng,
		rows: pinRows,
		label: kind === 'service' ? getCostLabel(pinRows) : getRatingLabel(pinRows),
		isLowPrice: findCheapestRow(pinRows)?.priceLevel === 'low',
	}));
}

/**
 * Returns the pins whose labels fit without overlap when `region` is `mapWidth` points wide.
 * Earlier pins take priority.
 */
export function selectLabelledPins(pins, region, mapWidth) {
	const pointsPerLongitude = mapWidth / region.longitudeDelta;
	const pointsPerLatitude = pointsPerLongitude / getLongitudeRatio(region.latitude);
	const getWidth = (pin) => PIN_PADDING_WIDTH + pin.label.length * CHARACTER_WIDTH;
	const isOverlapping = (a, b) =>
		Math.abs(a.lng - b.lng) * pointsPerLongitude < (getWidth(a) + getWidth(b)) / 2 &&
		Math.abs(a.lat - b.lat) * pointsPerLatitude < PIN_HEIGHT;

	const labelledPins = [];
	for (const pin of pins) {
		if (!labelledPins.some((labelledPin) => isOverlapping(labelledPin, pin))) {
			labelledPins.push(pin);
		}
	}
	return labelledPins;
}
