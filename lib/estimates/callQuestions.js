/** Returns the questions that settle what an estimate cannot know, for a call to the provider. */
export function listCallQuestions({ provider, service, quote, estimate, benefits }) {
	const hasSecondTier = estimate?.alternatives.some(({ condition }) => condition === 'second_tier');
	const mayBillSeparately = quote.parts.length > 1 || service.pricingType === 'procedure';

	return [
		`Are you in network for ${benefits.planName} at ${provider.street}?`,
		hasSecondTier && 'Which tier of my plan’s network are you in?',
		`Will you bill this as code ${service.billingCode}, and what is my plan’s price for it?`,
		service.preventiveCondition && 'Will you bill it as preventive care? What could change that?',
		mayBillSeparately
			? 'Who else will send me a bill, and are they in network too?'
			: 'Will anything else be on the bill?',
		quote.mayAddFacilityFee && 'Do you add a facility fee, and how much is it?',
		service.needsPriorAuthorization && 'Will you get prior authorization from my plan first?',
		quote.needsReferral && 'Do you have the referral from my primary care doctor?',
	].filter(Boolean);
}
