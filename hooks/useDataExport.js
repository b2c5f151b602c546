import { useMutation, useQuery } from '@tanstack/react-query';

import { createExport, fetchExport } from '@/api/account';
import { queryClient } from '@/api/queryClient';
import { useAdapters } from '@/context/AdaptersContext';

const EXPORT_KEY = 'export';
// The socket usually reports completion first; polling covers a lost event.
const POLL_INTERVAL_MS = 2000;

/** Refetches the status of the export in progress. */
export function invalidateExport() {
	return queryClient.invalidateQueries({ queryKey: [EXPORT_KEY] });
}

function getStatus(creation, query, download) {
	if (creation.isIdle) {
		return 'idle';
	}
	if (creation.isError || query.isError || download.isError) {
		return 'failed';
	}
	return query.data?.status ?? 'pending';
}

/** Prepares and opens a copy of the member's data. `status` is idle, pending, ready or failed. */
export function useDataExport() {
	const { openUrl } = useAdapters();
	const creation = useMutation({
		mutationFn: createExport,
		// A repeated export keeps its ID, so the earlier status may still be cached.
		onSuccess: (created) => queryClient.setQueryData([EXPORT_KEY, created.id], created),
	});
	const exportId = creation.data?.id;
	const query = useQuery({
		queryKey: [EXPORT_KEY, exportId],
		queryFn: ({ signal }) => fetchExport(exportId, signal),
		enabled: exportId !== undefined,
		refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_INTERVAL_MS,
		staleTime: 0,
	});
	// A download URL is short-lived, so each download asks for a new one.
	const download = useMutation({
		mutationFn: async () => openUrl((await fetchExport(exportId)).url),
	});

	function startExport() {
		download.reset();
		creation.mutate();
	}

	return {
		status: getStatus(creation, query, download),
		startExport,
		openExport: () => download.mutate(),
	};
}
