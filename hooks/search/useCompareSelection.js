import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { MAX_COMPARED_COUNT } from '@/lib/search/comparison';

/** Returns the rows that are selected for Compare. They survive a change of sort or filters. */
export function useCompareSelection() {
	const [isActive, setIsActive] = useState(false);
	const [rows, setRows] = useState([]);

	const hasRow = (row) => rows.some(({ id }) => id === row.id);

	function setActive(nextIsActive) {
		setIsActive(nextIsActive);
		setRows([]);
	}

	function toggleRow(row) {
		selectionAsync();
		if (hasRow(row)) {
			setRows(rows.filter(({ id }) => id !== row.id));
		} else if (rows.length < MAX_COMPARED_COUNT) {
			setRows([...rows, row]);
		} else {
			showToast(`You can compare up to ${MAX_COMPARED_COUNT} providers.`, 'error');
		}
	}

	return { isActive, rows, hasRow, setActive, toggleRow };
}
