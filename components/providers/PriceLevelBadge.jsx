import { Badge } from '@/components/ui/badge';

const BADGES = {
	low: { label: 'Low price', tone: 'success', icon: 'arrow-down' },
	typical: { label: 'Typical price', tone: 'neutral' },
	high: { label: 'High price', tone: 'warning', icon: 'arrow-up' },
};

/** Renders nothing when `priceLevel` is null, as it is with too few prices to compare. */
export function PriceLevelBadge({ priceLevel, className }) {
	return priceLevel ? <Badge {...BADGES[priceLevel]} className={className} /> : null;
}
