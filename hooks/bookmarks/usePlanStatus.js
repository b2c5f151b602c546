import { hasPlanYearEnded } from '@/lib/benefits/benefitsAge';
import { useBenefitsStore } from '@/stores/benefits';
import { useLink } from '@/stores/link';

/**
 * Returns how a snapshot's `plan` relates to the linked plan. Offline, the link still names a plan
 * year that has ended, and only the stored benefits have its end date.
 * @returns {'current' | 'ended' | 'other'}
 */
export function usePlanStatus(plan) {
	const link = useLink();
	const hasEnded = useBenefitsStore(
		({ entries }) => entries.current && hasPlanYearEnded(entries.current),
	);

	if (plan.planId !== link?.planId || plan.planYear !== link?.planYear) {
		return 'other';
	}
	return hasEnded ? 'ended' : 'current';
}
