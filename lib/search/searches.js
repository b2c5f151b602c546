import { RADII_MILES } from '@/constants/search';
import { joinDetails } from '@/lib/format';

/**
 * @typedef {{ kind: string, term: string, termCode: string | null }} Subject
 * @typedef {{ label: string, city: string | null, lat: number, lng: number }} Place
 * @typedef {{ place: Place | null, radiusMiles: number }} SearchArea
 * @typedef {import('zod/v3').infer<typeof import('@/schemas/search').searchSchema>} Search
 */

/** Returns the Search for a Subject within a SearchArea. */
export function createSearch({ kind, term, termCode }, { place, radiusMiles }) {
	const { label: locationLabel, city, lat, lng } = place;
	return { kind, term, termCode, locationLabel, city, lat, lng, radiusMiles };
}

/** Returns the SearchArea of a Search. */
export function getSearchArea({ locationLabel, city, lat, lng, radiusMiles }) {
	return { place: { label: locationLabel, city, lat, lng }, radiusMiles };
}

/** Returns the Subject that searches for a CatalogItem. A provider is searched by name. */
export function getItemSubject({ kind, code, label }) {
	return { kind, term: label, termCode: kind === 'doctor' ? null : code };
}

/** Returns "Austin, TX 78701 · 25 miles". */
export function describeSearchArea({ locationLabel, radiusMiles }) {
	return joinDetails(locationLabel, `${radiusMiles} miles`);
}

/** Returns the next larger radius, or undefined for the largest. */
export function getNextRadius(radiusMiles) {
	return RADII_MILES.find((radius) => radius > radiusMiles);
}

/** Returns the sort orders of a search kind. The first is the default. */
export function listSortOrders(kind) {
	return kind === 'service' ? ['cost', 'distance', 'rating'] : ['distance', 'rating'];
}

/** Returns how many filters are on. */
export function countActiveFilters(filters) {
	return Object.values(filters).filter((value) => value !== null).length;
}
