import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import { useAdapters } from '@/context/AdaptersContext';
import { buildProviderShare, selectShareFields } from '@/lib/shares';

function withFailureToast(share) {
	return async (content) => {
		try {
			await share(content);
		} catch {
			showToast('Couldn’t share. Try again.', 'error');
		}
	};
}

/** Returns a function that shares a text message. */
export function useShareText() {
	return withFailureToast(useAdapters().shareText);
}

/** Returns a function that shares the image of a view, given its ref. */
export function useShareImage() {
	return withFailureToast(useAdapters().shareImage);
}

/**
 * Returns `share`, which opens the ShareSheet that receives `sheetProps`.
 * Without an estimate there is no image to offer, so it shares the text at once.
 */
export function useProviderShare(provider, cost) {
	const shareText = useShareText();
	const [isOpen, setIsOpen] = useState(false);
	const fields = selectShareFields(provider, cost);

	return {
		share: () => (cost?.estimate ? setIsOpen(true) : shareText(buildProviderShare(fields))),
		sheetProps: { fields, isOpen, onClose: () => setIsOpen(false) },
	};
}
