import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';
import { findCurrentPlace } from '@/lib/search/currentPlace';

/**
 * Returns the location `permission`, and `locate(options)`, which takes the options of
 * `findCurrentPlace` and resolves to null on a denial or a failure.
 */
export function useCurrentPlace() {
	const { location } = useAdapters();
	// Always stale, so that it is read again when the member returns from Settings.
	const { data: permission, refetch } = useQuery({
		queryKey: ['locationPermission'],
		queryFn: () => location.getPermission(),
		staleTime: 0,
	});
	const { mutateAsync, isPending, isError } = useMutation({
		mutationFn: (options) => findCurrentPlace(location, options),
		onSettled: () => refetch(),
	});

	return {
		permission,
		isLocating: isPending,
		hasFailed: isError,
		locate: (options) => mutateAsync(options).catch(() => null),
	};
}
