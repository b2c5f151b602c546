import { matchQuery, useMutation, useQuery } from '@tanstack/react-query';

import { fetchBenefits, updateBenefits } from '@/api/benefits';
import { buildPlanKey, queryClient } from '@/api/queryClient';
import { hasPlanYearEnded, isPastMaxAge } from '@/lib/benefits/benefitsAge';
import { useBenefitsStore } from '@/stores/benefits';
import { getLink } from '@/stores/link';

const BENEFITS_KEY = buildPlanKey('benefits');

function storeBenefits(benefits) {
	useBenefitsStore.getState().saveEntry('current', benefits);
	return benefits;
}

/** Every estimate depends on the benefits, so new benefits invalidate the other plan queries. */
async function replaceBenefits(benefits) {
	const link = getLink();
	if (benefits.linkId !== link?.id || benefits.planId !== link.planId) {
		return;
	}
	await queryClient.cancelQueries({ queryKey: BENEFITS_KEY });
	queryClient.setQueryData(BENEFITS_KEY, storeBenefits(benefits));
	queryClient.invalidateQueries({
		queryKey: buildPlanKey(),
		predicate: (query) => !matchQuery({ queryKey: BENEFITS_KEY }, query),
	});
}

/**
 * Returns the member's `benefits`: the server's or, until they arrive, the copy on the phone.
 * They are null if there are neither. `isStale` means that they may be out of date.
 */
export function useBenefits() {
	const storedBenefits = useBenefitsStore((state) => state.entries.current);
	const { data, error, refetch } = useQuery({
		queryKey: BENEFITS_KEY,
		queryFn: ({ signal }) => fetchBenefits({}, signal).then(storeBenefits),
	});

	const isConfirmed = data !== undefined && error === null;
	const latestBenefits = data ?? storedBenefits;
	const isUsable = isConfirmed || (latestBenefits && !hasPlanYearEnded(latestBenefits));
	const benefits = isUsable ? latestBenefits : null;
	const isStale =
		benefits !== null && (error !== null || benefits.isStale || isPastMaxAge(benefits));

	return { benefits, isStale, error, refetch };
}

/** Returns a mutation that has the server read the member's claims again. */
export function useRefreshBenefits() {
	return useMutation({
		mutationFn: () => fetchBenefits({ refresh: true }),
		onSuccess: replaceBenefits,
	});
}

/** Returns a mutation that saves the member's corrections, given a `BenefitsPatch`. */
export function useUpdateBenefits() {
	return useMutation({ mutationFn: updateBenefits, onSuccess: replaceBenefits });
}
