import { Badge } from '@/components/ui/badge';

/** Marks figures that come from a cache because the refetch failed. */
export function StaleBadge() {
	return <Badge tone="warning" icon="time" label="may be out of date" className="self-start" />;
}
