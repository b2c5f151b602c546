import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from '@/components/ui/text';

/** Shows an input's error `message`, if there is one, and announces it to screen readers. */
export function FieldError({ message }) {
	// iOS ignores `aria-live`.
	useEffect(() => {
		if (message) {
			AccessibilityInfo.announceForAccessibility(message);
		}
	}, [message]);

	return message ? (
		<Text variant="note" role="alert" className="text-destructive">
			{message}
		</Text>
	) : null;
}
