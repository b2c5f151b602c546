const ASK_INSURER_STEP = {
	icon: 'call-outline',
	title: 'Ask your insurer for an estimate',
	text: 'Call the number on your card, or use the cost tool on their website. Most plans must give you one for free.',
};

export const INSURER_HELP = {
	title: 'My insurer isn’t listed',
	introduction: 'We list an insurer only once we have its plans, providers and prices.',
	steps: [
		{
			icon: 'card-outline',
			title: 'Look for another name on your card',
			text: 'A plan from an employer is often run by a different company. Check the back for “administered by”.',
		},
		ASK_INSURER_STEP,
		{
			icon: 'person-circle-outline',
			title: 'Keep your account, or delete it',
			text: 'You can check again later, or delete your account at any time in Account.',
		},
	],
};

export const PLAN_HELP = {
	title: 'My plan isn’t listed',
	introduction:
		'Please don’t pick a plan that only looks similar. Its network and prices can differ from yours.',
	steps: [
		{
			icon: 'document-text-outline',
			title: 'Search by plan ID',
			text: 'It has 14 characters, like 12345TX0010001. Look in your Summary of Benefits and Coverage, or your Marketplace account.',
		},
		{
			icon: 'swap-horizontal-outline',
			title: 'Link another plan',
			text: 'If you have other coverage, open Account and choose Relink insurance.',
		},
		ASK_INSURER_STEP,
	],
};
