import { Badge } from '@/components/ui/badge';

const BADGES = {
	low: { label: 'Low', tone: 'success', icon: 'arrow-down' },
	typical: { label: 'Typical', tone: 'neutral' },
	high: { label: 'High', tone: 'warning', icon: 'arrow-up' },
};

/** Renders nothing when `priceLevel` is null, as it is with too few prices to compare. */
export function PriceLevelBadge({ priceLevel, isCompact = false, className }) {
	if (!priceLevel) {
		return null;
	}
	const { label, ...badgeProps } = BADGES[priceLevel];

	return (
		<Badge label={isCompact ? label : `${label} price`} className={className} {...badgeProps} />
	);
}
