import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { DEBOUNCE_MS } from '@/constants/search';
import { termSchema } from '@/schemas/search';

/**
 * Returns `[term, setText]`. The term follows the text once typing pauses, so a keystroke does not
 * re-render the caller. Text that is no valid term applies at once, which hides the suggestions.
 */
export function useDebouncedTerm(initialTerm) {
	const [term, setTerm] = useState(initialTerm);
	const setDebouncedTerm = useDebouncedCallback(setTerm, DEBOUNCE_MS);

	function setText(text) {
		setDebouncedTerm(text.trim());
		if (!termSchema.safeParse(text).success) {
			setDebouncedTerm.flush();
		}
	}

	return [term, setText];
}
