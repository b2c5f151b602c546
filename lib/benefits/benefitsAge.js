import { differenceInHours } from 'date-fns/differenceInHours';
import { isFuture } from 'date-fns/isFuture';
import { parseISO } from 'date-fns/parseISO';

const MAX_AGE_HOURS = 24;

/** Returns whether `benefits` were read from the insurer 24 hours ago or more. */
export function isPastMaxAge(benefits) {
	return differenceInHours(Date.now(), parseISO(benefits.fetchedAt)) >= MAX_AGE_HOURS;
}

/** Returns whether the plan year of `benefits` has ended. */
export function hasPlanYearEnded(benefits) {
	return !isFuture(parseISO(benefits.resetsOn));
}

/** Returns whether no figure comes from claims. `fetchedAt` may then be only the link's time. */
export function areClaimsUnread({ isStale, latestClaimDate, member }) {
	const sources = [member.deductible.metSource, member.oopMax.metSource];
	return isStale && latestClaimDate === null && !sources.includes('claims');
}
