import { SegmentedControl } from '@/components/ui/segmented-control';

const OPTIONS = [
	{ value: 'self', label: 'Just me' },
	{ value: 'family', label: 'Me and family' },
];

export function CoverageTypeControl({ value, onChange }) {
	return (
		<SegmentedControl
			label="Who your plan covers"
			options={OPTIONS}
			value={value}
			onChange={onChange}
		/>
	);
}
