import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { completeLink, startLink } from '@/api/links';
import { isRedirectUrl, parseRedirectUrl } from '@/lib/link/insurerLogin';
import { saveLink } from '@/stores/linkActions';

/**
 * Runs one login at an insurer, and calls `onLinked` with the new link.
 * Remount the calling component to try again.
 */
export function useInsurerLogin(insurerId, onLinked) {
	const {
		mutate: startAttempt,
		data: attempt,
		error: startError,
	} = useMutation({ mutationFn: startLink });
	const completion = useMutation({
		mutationFn: (url) => completeLink(attempt.id, parseRedirectUrl(url)),
		onSuccess: saveLink,
	});
	const [pageUrl, setPageUrl] = useState(null);
	const [pageError, setPageError] = useState(null);
	// The authorization code is single-use, and the web view can report the redirect twice.
	const hasRedirectedRef = useRef(false);

	useEffect(() => startAttempt(insurerId), [startAttempt, insurerId]);

	function handleUrlChange(url) {
		if (!isRedirectUrl(url, attempt.redirectUrl)) {
			setPageUrl(url);
		} else if (!hasRedirectedRef.current) {
			hasRedirectedRef.current = true;
			completion.mutate(url, { onSuccess: onLinked });
		}
	}

	return {
		attempt,
		pageUrl: pageUrl ?? attempt?.url,
		hasRedirected: !completion.isIdle,
		error: completion.isIdle ? (startError ?? pageError) : completion.error,
		handleUrlChange,
		handlePageError: () => setPageError({ code: 'page_failed' }),
	};
}
