import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { openResults } from '@/components/search/openResults';
import { reportFailedSave } from '@/components/status/reportFailedSave';
import { useCurrentPlace } from '@/hooks/search/useCurrentPlace';
import { isTypedPlace } from '@/lib/search/currentPlace';
import { createSearch, getSearchArea } from '@/lib/search/searches';
import { saveSearchArea, useSearchArea } from '@/stores/searchArea';

/**
 * Returns the functions that start a search, and the props of the screen's LocationPicker.
 * A search without a place opens the picker, and continues once the member has chosen one.
 * @param {(href: object) => void} navigate Opens Results.
 */
export function useStartSearch(navigate) {
	const navigation = useNavigation();
	const area = useSearchArea();
	const { locate, isLocating } = useCurrentPlace();
	const [isPickerOpen, setIsPickerOpen] = useState(false);
	const [pendingSubject, setPendingSubject] = useState(null);

	function showResults(subject, searchArea) {
		// The member may have left the screen while the phone was locating.
		if (navigation.isFocused()) {
			openResults(createSearch(subject, searchArea), navigate);
		}
	}

	function openPicker(subject) {
		setPendingSubject(subject);
		setIsPickerOpen(navigation.isFocused());
	}

	async function startSearch(subject) {
		const place = isTypedPlace(area.place) ? area.place : await locate();
		if (place) {
			showResults(subject, { ...area, place });
		} else {
			openPicker(subject);
		}
	}

	async function repeatSearch(search) {
		const { place, radiusMiles } = getSearchArea(search);
		const currentPlace = isTypedPlace(place) ? null : await locate();
		showResults(search, { place: currentPlace ?? place, radiusMiles });
	}

	function submitArea(nextArea) {
		saveSearchArea(nextArea).catch(reportFailedSave);
		setIsPickerOpen(false);
		if (pendingSubject) {
			showResults(pendingSubject, nextArea);
		}
	}

	const pickerProps = {
		area: pendingSubject && isPickerOpen ? { ...area, place: null } : area,
		isLocating,
		isOpen: isPickerOpen,
		isPlaceRequired: pendingSubject !== null,
		onOpen: () => openPicker(null),
		onClose: () => setIsPickerOpen(false),
		onSubmit: submitArea,
	};
	return { startSearch, repeatSearch, pickerProps };
}
