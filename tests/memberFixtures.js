export const USER = { id: 'user-1', authProvider: 'google', displayName: 'Sample Member' };

/** Returns a `LinkResponse`. */
export function buildLink(overrides) {
	return {
		id: 'link-1',
		insurerId: 'larkspur',
		insurerName: 'Larkspur Health',
		planId: 'plan-1',
		planName: 'Larkspur Silver PPO',
		memberIdLast4: '4821',
		planYear: 2027,
		hasActiveCoverage: true,
		status: 'linked',
		linkToken: 'link-token',
		...overrides,
	};
}

/** Returns a plan's `total`, of which claims have met `met`. Without `met`, that is unknown. */
export function buildAccumulator(total, met = null, remaining = null) {
	return {
		total,
		totalSource: 'plan',
		met,
		metSource: met && 'claims',
		metEnteredOn: null,
		remaining,
	};
}

/** Returns a `BenefitRule` of $50 and 20% after the deductible. */
export function buildRule(overrides) {
	return {
		isCovered: true,
		copay: '50.00',
		coinsurancePct: 20,
		deductibleApplies: true,
		...overrides,
	};
}

/** Returns the `CategoryBenefit` of imaging. */
export function buildCategoryBenefit(overrides) {
	return {
		category: 'imaging',
		source: 'plan',
		rule: buildRule(),
		secondTierRule: null,
		firstVisits: null,
		copayUnit: 'visit',
		visitLimit: null,
		...overrides,
	};
}

/** Returns a fresh `BenefitsResponse` with $500 of a $2,000 deductible left. */
export function buildBenefits(overrides) {
	return {
		linkId: 'link-1',
		planId: 'plan-1',
		resetsOn: '2999-01-01',
		coverageType: 'self',
		deductibleTotal: '2000.00',
		deductibleMet: '1500.00',
		deductibleRemaining: '500.00',
		member: {
			deductible: buildAccumulator('2000.00', '1500.00', '500.00'),
			oopMax: buildAccumulator('7500.00', '1860.00', '5640.00'),
		},
		family: { deductible: buildAccumulator('4000.00'), oopMax: buildAccumulator('15000.00') },
		isFamilyDeductibleAggregate: false,
		rules: [buildCategoryBenefit()],
		isReferralRequired: false,
		latestClaimDate: null,
		fetchedAt: new Date().toISOString(),
		isStale: false,
		...overrides,
	};
}
