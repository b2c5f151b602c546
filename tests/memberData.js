// Puts a linked member, and what they saved, on the phone of a unit test.
import { buildBookmark, buildProviderTarget } from '@/lib/bookmarks/bookmarkTargets';
import { buildCostFromQuote } from '@/lib/estimates/providerCost';
import { buildPlannerItem } from '@/lib/plannerItems';
import { useBenefitsStore } from '@/stores/benefits';
import { addBookmark } from '@/stores/bookmarks';
import { useLinkStore } from '@/stores/link';
import { addPlannerItem } from '@/stores/planner';
import { loadUserData } from '@/stores/userData';
import { buildProvider, buildQuoteResponse, buildService } from '@/tests/fixtures/estimates';
import { buildBenefits, buildLink, PLAN, USER } from '@/tests/fixtures/member';

export function storeLink(overrides) {
	return useLinkStore.getState().saveEntry('current', buildLink(overrides));
}

export async function loadLinkedMember() {
	await loadUserData(USER.id);
	await storeLink();
}

/** Bookmarks the knee MRI at a provider built from `overrides`. */
export function bookmarkProvider(overrides) {
	const provider = buildProvider(overrides);
	const cost = buildCostFromQuote(buildQuoteResponse());
	const listing = { plan: PLAN, provider, cost, priceLevel: 'typical' };
	const target = buildProviderTarget(provider.id, cost.service.code);
	return addBookmark(buildBookmark(target, provider.name, listing));
}

export async function bookmarkProviders(count) {
	for (let index = 0; index < count; index += 1) {
		await bookmarkProvider({ id: `provider-${index}`, name: `Provider ${index}` });
	}
}

/** Adds a service built from `overrides` to the planner. */
export function planService(overrides) {
	return addPlannerItem(buildPlannerItem(buildProvider(), buildService(overrides)));
}

/** Stores the member's benefits, and then moves the clock past the end of their plan year. */
export async function endPlanYear() {
	await useBenefitsStore.getState().saveEntry('current', buildBenefits());
	jest.setSystemTime(new Date('2028-01-05'));
}
