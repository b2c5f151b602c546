export const PRIVACY_SECTIONS = [
	{
		title: 'On your phone',
		points: [
			{
				icon: 'key-outline',
				title: 'Your sign-in',
				text: 'Kept in your phone’s secure storage, and removed when you sign out.',
			},
			{
				icon: 'bookmark-outline',
				title: 'Searches, bookmarks and planner',
				text: 'Stored only here, where no other account can see them. Deleting your account removes them.',
			},
			{
				icon: 'cloud-offline-outline',
				title: 'A copy of your benefits',
				text: 'So that you can read them offline. It’s removed when you sign out or unlink.',
			},
		],
	},
	{
		title: 'On our servers',
		points: [
			{
				icon: 'person-outline',
				title: 'Your account',
				text: 'Your name and, if you share it, your email. Our emails never mention your health or plan.',
			},
			{
				icon: 'shield-checkmark-outline',
				title: 'Your plan',
				text: 'Its name, the last four digits of your member ID, your totals this year and any figures you enter.',
			},
			{
				icon: 'lock-closed-outline',
				title: 'Access to your insurer',
				text: 'Read-only and encrypted. We give it up when you unlink or delete your account.',
			},
		],
	},
	{
		title: 'Never stored by us',
		points: [
			{
				icon: 'eye-off-outline',
				title: 'Your insurer password',
				text: 'You type it on your insurer’s own page. We never see it.',
			},
			{
				icon: 'document-text-outline',
				title: 'Your claims',
				text: 'We add them up and keep only the totals and the latest date.',
			},
			{
				icon: 'location-outline',
				title: 'What you search for, and where',
				text: 'Used only to answer that search. A street address that you type goes to a map service, without your name.',
			},
		],
	},
	{
		title: 'Where our data comes from',
		points: [
			{
				icon: 'pricetag-outline',
				title: 'Prices and providers',
				text: 'Your insurer’s Transparency in Coverage files and provider directory.',
			},
			{
				icon: 'library-outline',
				title: 'Plans and codes',
				text: 'Plan terms are from the Centers for Medicare & Medicaid Services. Specialties follow the NUCC taxonomy. CPT codes are © American Medical Association.',
			},
			{
				icon: 'map-outline',
				title: 'Places and maps',
				text: 'ZIP code locations are from GeoNames (CC BY 4.0). Addresses are © OpenStreetMap contributors (ODbL). Maps are by Google.',
			},
		],
	},
];
