/** The filter parameters of `GET /providers`. Null means that the filter is off. */
export const NO_FILTERS = {
	providerType: null,
	minRating: null,
	gender: null,
	acceptsNewPatients: null,
	isHospital: null,
	language: null,
};

export const SEGMENTED_FILTERS = [
	{
		name: 'providerType',
		label: 'Provider type',
		options: [
			{ value: null, label: 'All' },
			{ value: 'doctor', label: 'Doctors' },
			{ value: 'facility', label: 'Facilities' },
		],
	},
	{
		name: 'minRating',
		label: 'Rating',
		options: [
			{ value: null, label: 'Any' },
			{ value: 3.5, label: '3.5+' },
			{ value: 4, label: '4.0+' },
			{ value: 4.5, label: '4.5+' },
		],
	},
	{
		name: 'gender',
		label: 'Gender',
		options: [
			{ value: null, label: 'Any' },
			{ value: 'female', label: 'Female' },
			{ value: 'male', label: 'Male' },
		],
	},
];

/** Spanish is first because it is by far the most requested. */
export const LANGUAGES = [
	'Spanish',
	'Arabic',
	'Bengali',
	'Chinese',
	'French',
	'German',
	'Gujarati',
	'Hindi',
	'Italian',
	'Japanese',
	'Korean',
	'Persian',
	'Polish',
	'Portuguese',
	'Russian',
	'Tagalog',
	'Urdu',
	'Vietnamese',
];
