import { UnavailableBanner } from '@/components/status/UnavailableBanner';
import { Banner } from '@/components/ui/banner';
import { formatShortDate } from '@/lib/format';
import { isLinkedPlan } from '@/lib/snapshots';
import { useLink } from '@/stores/link';

/**
 * Says why `snapshot` replaces fresh data, and whether it is from another plan.
 * Data that is only cached in memory has no `savedAt`.
 */
export function SnapshotBanner({ snapshot: { plan, savedAt }, onRetry }) {
	const link = useLink();
	const message = savedAt
		? `Showing what you saved on ${formatShortDate(savedAt)}.`
		: 'Showing what we last loaded.';

	return (
		<>
			<UnavailableBanner message={message} onRetry={onRetry} />
			{!isLinkedPlan(plan, link) && (
				<Banner
					title="This is from another plan."
					message="Your costs and network may differ now."
				/>
			)}
		</>
	);
}
