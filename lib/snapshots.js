/** Returns the plan of a link or of benefits, as a snapshot records it. */
export function getPlanIdentity({ planId, planYear }) {
	return { planId, planYear };
}

/** Returns `content` with the current time as its `savedAt`. */
export function stampSnapshot(content) {
	return { ...content, savedAt: new Date().toISOString() };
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

// These reasons disclose the copay, or that the out-of-pocket maximum is reached.
function removeBenefitReason(costSummary) {
	const isBenefitReason = ['copay', 'oop_max_reached'].includes(costSummary?.uniformReason);
	return isBenefitReason ? { ...costSummary, uniformReason: 'other' } : costSummary;
}

/**
 * Returns what a search bookmark stores of a ProviderPage. Results shows no benefit figure, so
 * none is stored, which also keeps 200 snapshots within the 6 MB of AsyncStorage on Android.
 */
export function buildSearchSnapshot({ items, summary }, link) {
	return {
		plan: getPlanIdentity(link),
		items: items.map((row) => ({ ...row, ...selectEstimateFields(row) })),
		summary: { ...summary, costSummary: removeBenefitReason(summary.costSummary), isStale: true },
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
	const plan = getPlanIdentity(benefits);
	return stampSnapshot({ plan, thisYear, afterReset, resetsOn, asOf: fetchedAt, isStale });
}

/** Returns a planner snapshot with its costs, but no balances. */
export function removePlannerBalances(snapshot) {
	return {
		...snapshot,
		thisYear: removeBalances(snapshot.thisYear),
		afterReset: removeBalances(snapshot.afterReset),
	};
}
