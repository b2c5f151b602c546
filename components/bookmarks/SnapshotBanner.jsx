import { UnavailableBanner } from '@/components/status/UnavailableBanner';
import { Banner } from '@/components/ui/banner';
import { usePlanStatus } from '@/hooks/bookmarks/usePlanStatus';
import { formatShortDate } from '@/lib/format';

const PLAN_WARNINGS = {
	other: { title: 'This is from another plan.', message: 'Your costs and network may differ now.' },
	ended: {
		title: 'This is from a past plan year.',
		message: 'Your deductible has reset, so you may pay more now.',
	},
};

/**
 * Says why `snapshot` replaces fresh data, and whether it is from another plan or plan year.
 * Data that is only cached in memory has no `savedAt`.
 */
export function SnapshotBanner({ snapshot: { plan, savedAt }, onRetry }) {
	const planStatus = usePlanStatus(plan);
	const message = savedAt
		? `Showing what you saved on ${formatShortDate(savedAt)}.`
		: 'Showing what we last loaded.';

	return (
		<>
			<UnavailableBanner message={message} onRetry={onRetry} />
			{planStatus !== 'current' && <Banner {...PLAN_WARNINGS[planStatus]} />}
		</>
	);
}
