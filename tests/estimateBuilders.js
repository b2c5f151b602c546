// API responses for a $1,200 knee MRI, under a plan with $500 of its deductible left,
// a $50 copay and 20% coinsurance. Each builder takes the fields to override.

const FETCHED_AT = '2027-01-08T09:12:00Z';

export const PLAN = { planId: 'silver', planYear: 2027 };

export function buildProvider(overrides) {
	return {
		id: 'barton',
		npi: '1234567893',
		name: 'Barton Creek Radiology',
		type: 'facility',
		isHospital: false,
		specialties: ['Radiology'],
		phone: '+1-512-555-0142',
		address: '2500 Bee Caves Rd, Austin, TX 78746',
		street: '2500 Bee Caves Rd',
		city: 'Austin',
		state: 'TX',
		lat: 30.2672,
		lng: -97.7831,
		isPositionApproximate: false,
		rating: 4.8,
		reviewCount: 341,
		inNetwork: true,
		gender: null,
		languages: [],
		acceptsNewPatients: null,
		updatedOn: '2027-01-02',
		...overrides,
	};
}

export function buildService(overrides) {
	return {
		code: '73721',
		billingCode: '73721',
		label: 'Knee MRI, no contrast',
		shortLabel: 'Knee MRI',
		description: 'Also hip or ankle',
		category: 'imaging',
		pricingType: 'advanced_imaging',
		unitsPerVisit: 1,
		needsPriorAuthorization: false,
		preventiveCondition: null,
		counterpartCode: null,
		...overrides,
	};
}

export function buildQuote(overrides) {
	return {
		averagePrice: '1200.00',
		minimumPrice: '1100.00',
		maximumPrice: '1300.00',
		parts: [{ kind: 'complete', amount: '1200.00', isTypical: false }],
		mayAddFacilityFee: false,
		pricesAsOf: '2027-01-01',
		benefitCategory: 'imaging',
		copay: '50.00',
		coinsurancePct: 20,
		deductibleApplies: true,
		needsReferral: false,
		missingFigure: null,
		fetchedAt: FETCHED_AT,
		...overrides,
	};
}

export function buildLine(kind, amount, baseAmount, overrides) {
	return { kind, amount, baseAmount, benefitCategory: 'imaging', ...overrides };
}

export function buildEstimate(overrides) {
	return {
		isCovered: true,
		deductiblePortion: '500.00',
		copay: '50.00',
		coinsurancePortion: '130.00',
		yourCost: '680.00',
		planPays: '520.00',
		lines: [
			buildLine('deductible', '500.00', '500.00'),
			buildLine('copay', '50.00', '50.00'),
			buildLine('coinsurance', '130.00', '650.00', { coinsurancePct: 20 }),
		],
		alternatives: [],
		deductibleRemainingAfter: '0.00',
		...overrides,
	};
}

function buildQuotedBenefits(overrides) {
	return {
		...PLAN,
		planName: 'Larkspur Silver PPO',
		deductibleRemaining: '500.00',
		resetsOn: '2028-01-01',
		latestClaimDate: '2027-01-06',
		fetchedAt: FETCHED_AT,
		isStale: false,
		...overrides,
	};
}

export function buildQuoteResponse({ benefits, ...overrides } = {}) {
	return {
		provider: buildProvider(),
		service: buildService(),
		quote: buildQuote(),
		estimate: buildEstimate(),
		benefits: buildQuotedBenefits(benefits),
		costAfterReset: '1200.00',
		counterpart: null,
		...overrides,
	};
}

export function buildProviderRow(overrides) {
	return buildProvider({
		distanceMiles: 3.1,
		quote: buildQuote(),
		estimate: buildEstimate(),
		priceLevel: 'typical',
		...overrides,
	});
}

export function buildSearchSummary(overrides) {
	return {
		isTermMatched: true,
		termCode: '73721',
		label: 'Knee MRI, no contrast',
		nearMatches: [],
		service: buildService(),
		groupMembers: [],
		totalCount: 1,
		costSummary: null,
		benefitsFetchedAt: FETCHED_AT,
		isStale: false,
		...overrides,
	};
}

export function buildSearch(overrides) {
	return {
		kind: 'service',
		term: 'Knee MRI',
		termCode: '73721',
		locationLabel: 'Austin, TX 78701',
		city: 'Austin, TX',
		lat: 30.2713,
		lng: -97.7426,
		radiusMiles: 25,
		...overrides,
	};
}

export function buildItemEstimate(overrides) {
	return {
		providerId: 'barton',
		serviceCode: '73721',
		quantity: 1,
		status: 'estimated',
		yourCost: '680.00',
		meetsDeductible: true,
		meetsOopMax: false,
		uncoveredVisitCount: 0,
		...overrides,
	};
}

export function buildPlannerResponse(overrides) {
	const estimate = {
		items: [buildItemEstimate()],
		yourCost: '680.00',
		planPays: '520.00',
		excludedItemCount: 0,
		alternatives: [],
		deductibleAfter: { total: '2000.00', met: '2000.00', remaining: '0.00' },
		oopMaxAfter: { total: '7500.00', met: '2540.00', remaining: '4960.00' },
		...overrides,
	};
	const afterReset = { ...estimate, yourCost: '1200.00', planPays: '0.00' };
	return { ...estimate, afterReset, benefits: buildQuotedBenefits() };
}
