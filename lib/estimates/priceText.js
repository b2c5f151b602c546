import { areClaimsUnread } from '@/lib/benefits/benefitsAge';
import { formatDate, formatMoney, formatMonth } from '@/lib/format';

const PART_TITLES = {
	bundle: 'One bundled price',
	scan: 'The scan (facility)',
	interpretation: 'Radiologist’s reading',
	facility: 'Facility fee',
	physician: 'Doctor’s fee',
};

const COMPLETE_PART_TITLES = {
	advanced_imaging: 'The scan and its reading',
	imaging: 'The test and its reading',
	lab: 'The lab test',
	visit: 'The visit',
	procedure: 'The procedure, in the office',
	therapy: 'One visit',
	other: 'The service',
};

const EXCLUSIONS = {
	procedure: 'Anesthesia and pathology, billed separately.',
	lab: 'A fee for taking the sample, and the visit that orders it.',
	visit: 'Tests, shots or procedures during the visit.',
};
const DEFAULT_EXCLUSION = 'Any other care that you get on the day.';

/** Returns the title and optional subtitle of a PricePart of `service`. */
export function describePricePart(part, service) {
	return {
		title: PART_TITLES[part.kind] ?? COMPLETE_PART_TITLES[service.pricingType],
		subtitle: part.isTypical ? 'Billed separately. Typical for your state.' : null,
	};
}

/** Returns what the price of `service` leaves out. */
export function describeExclusions(service) {
	return EXCLUSIONS[service.pricingType] ?? DEFAULT_EXCLUSION;
}

function describePriceRange({ minimumPrice, maximumPrice }) {
	return minimumPrice === maximumPrice
		? formatMoney(minimumPrice)
		: `${formatMoney(minimumPrice)} to ${formatMoney(maximumPrice)}`;
}

/**
 * Returns the known facts about the data behind an estimate.
 * @returns {{ label: string, value: string }[]}
 */
export function listEstimateSources(quote, benefits) {
	return [
		{ label: 'Contracted prices', value: describePriceRange(quote) },
		{ label: 'Prices from', value: quote.pricesAsOf && formatMonth(quote.pricesAsOf) },
		{
			label: 'Latest claim',
			value: benefits.latestClaimDate && formatDate(benefits.latestClaimDate),
		},
		{ label: 'Your claims', value: areClaimsUnread(benefits) && 'Couldn’t be read' },
	].filter(({ value }) => value);
}
