const ADVICE = {
	insurer_unavailable: 'Your insurer isn’t responding. Try again in a few minutes.',
	link_expired: 'Your insurance link expired. Relink, then try again.',
	too_many_requests: 'There were too many attempts. Wait a minute and try again.',
	offline: 'Check your connection and try again.',
	timeout: 'It took too long. Check your connection and try again.',
};

/** Tells the member what to do after a request failed with an `ApiError`. */
export function describeFailure({ code, kind }) {
	return ADVICE[code] ?? ADVICE[kind] ?? 'The problem is on our side. Try again in a moment.';
}
