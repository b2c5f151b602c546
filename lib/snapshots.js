/** Returns the identity of the linked plan that a snapshot records. */
export function getPlanIdentity({ planId, planName, planYear }) {
	return { planId, planName, planYear };
}

/** Returns whether `snapshot` was estimated under the plan and plan year of `link`. */
export function isFromLinkedPlan(snapshot, link) {
	return snapshot.plan.planId === link?.planId && snapshot.plan.planYear === link?.planYear;
}

function selectEstimateFields({ quote, estimate }) {
	return {
		quote: quote && { averagePrice: quote.averagePrice, missingFigure: quote.missingFigure },
		estimate: estimate && {
			isCovered: estimate.isCovered,
			yourCost: estimate.yourCost,
			planPays: estimate.planPays,
			alternatives: estimate.alternatives,
		},
	};
}

/** Returns a ProviderCost with its price and estimate, but no deductible, copay or coinsurance. */
export function removeCostBenefits(cost) {
	const { service, asOf, isStale } = cost;
	return { service, asOf, isStale, ...selectEstimateFields(cost) };
}

/**
 * Returns what a search bookmark stores of a ProviderPage. Results shows no benefit figure, so
 * none is stored, which also keeps 200 snapshots within the 6 MB of AsyncStorage on Android.
 */
export function buildSearchSnapshot({ items, summary }) {
	return {
		items: items.map((row) => ({ ...row, ...selectEstimateFields(row) })),
		summary: { ...summary, isStale: true },
	};
}

function removeBalances(estimate) {
	const items = estimate.items.map((item) => ({
		...item,
		meetsDeductible: false,
		meetsOopMax: false,
	}));
	return { ...estimate, items, deductibleAfter: null, oopMaxAfter: null };
}

/** Returns what the Planner shows and stores of a PlannerResponse. */
export function buildPlannerSnapshot({ afterReset, benefits, ...thisYear }) {
	const { resetsOn, fetchedAt, isStale } = benefits;
	return { thisYear, afterReset, resetsOn, asOf: fetchedAt, isStale };
}

/** Returns a planner snapshot with its costs, but no balances. */
export function removePlannerBalances(snapshot) {
	return {
		...snapshot,
		thisYear: removeBalances(snapshot.thisYear),
		afterReset: removeBalances(snapshot.afterReset),
	};
}
