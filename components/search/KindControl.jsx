import { SegmentedControl } from '@/components/ui/segmented-control';
import { SEARCH_KINDS } from '@/constants/search';

const OPTIONS = Object.entries(SEARCH_KINDS).map(([value, { label }]) => ({ value, label }));

export function KindControl(props) {
	return <SegmentedControl label="Search by" options={OPTIONS} {...props} />;
}
