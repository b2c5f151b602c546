// Every share is assembled from the fields that this module names, so a field that is added to a
// response can never reach one. Of the member's location it names only the city, and of the
// benefits only the estimated cost.
import { ESTIMATE_DISCLAIMER } from '@/lib/estimates/estimateText';
import { formatMoney, formatPhone } from '@/lib/format';

const MAX_SHARED_PROVIDER_COUNT = 5;
const SIGNATURE = 'Shared from Forecost.';

function listCosts(estimate) {
	return estimate
		? [estimate, ...estimate.alternatives].map((cost) => formatMoney(cost.yourCost))
		: [];
}

function describeCosts(costs) {
	return costs.length > 0 ? `My estimated cost: ${costs.join(' or ')}` : null;
}

function joinLines(...lines) {
	return lines.filter(Boolean).join('\n');
}

function buildMessage(paragraphs, hasEstimate) {
	const footer = hasEstimate ? `${ESTIMATE_DISCLAIMER} ${SIGNATURE}` : SIGNATURE;
	return [...paragraphs, footer].join('\n\n');
}

function buildListShare(heading, service, rows) {
	const paragraphs = rows.map((row) =>
		joinLines(row.name, describeCosts(listCosts(row.estimate)), row.address),
	);
	const hasEstimate = rows.some((row) => row.estimate);
	const condition = hasEstimate && service?.preventiveCondition;
	return buildMessage([joinLines(heading, condition), ...paragraphs], hasEstimate);
}

/** Returns all that the text or the image of one provider may hold. `cost` is optional. */
export function selectShareFields(provider, cost) {
	return {
		providerName: provider.name,
		address: provider.address,
		phone: provider.phone && formatPhone(provider.phone),
		serviceLabel: cost?.service.label,
		costs: listCosts(cost?.estimate),
		condition: cost?.estimate && cost.service.preventiveCondition,
	};
}

/** Returns the text share of the result of selectShareFields. */
export function buildProviderShare({
	providerName,
	address,
	phone,
	serviceLabel,
	costs,
	condition,
}) {
	const heading = serviceLabel ? `${serviceLabel} at ${providerName}` : providerName;
	const body = joinLines(heading, describeCosts(costs), condition, address, phone);
	return buildMessage([body], costs.length > 0);
}

/** Returns the text share of a search and its first rows. */
export function buildSearchShare(search, summary, rows) {
	const heading = search.city ? `${summary.label} near ${search.city}` : summary.label;
	return buildListShare(heading, summary.service, rows.slice(0, MAX_SHARED_PROVIDER_COUNT));
}

/** Returns the text share of the compared `rows` of a search. */
export function buildComparisonShare({ label, service }, rows) {
	return buildListShare(`${label}: ${rows.length} providers compared`, service, rows);
}
