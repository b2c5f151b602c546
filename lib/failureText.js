const CONNECTION_ADVICE = 'Check your connection and try again.';

// Indexed by the `code` or the `kind` of an ApiError. `reason` replaces `title` in a sentence.
const FAILURES = {
	insurer_unavailable: {
		icon: 'cloud-offline-outline',
		title: 'Your insurer isn’t responding',
		reason: 'Your insurer isn’t responding.',
		advice: 'Try again in a few minutes.',
	},
	link_expired: {
		icon: 'lock-closed-outline',
		title: 'Your insurance link expired',
		reason: 'Your insurance link expired.',
		advice: 'Relink, then try again.',
	},
	network_unavailable: {
		icon: 'hourglass-outline',
		title: 'Your plan’s providers aren’t ready',
		advice: 'We’re still getting them from your insurer. Try again later.',
	},
	too_many_requests: {
		icon: 'hourglass-outline',
		title: 'Too many attempts',
		reason: 'There were too many attempts.',
		advice: 'Wait a minute and try again.',
	},
	offline: { icon: 'cloud-offline-outline', title: 'No connection', advice: CONNECTION_ADVICE },
	timeout: {
		icon: 'hourglass-outline',
		title: 'This is taking too long',
		reason: 'It took too long.',
		advice: CONNECTION_ADVICE,
	},
};

const SERVER_FAILURE = {
	icon: 'alert-circle-outline',
	title: 'Something went wrong',
	advice: 'The problem is on our side. Try again in a moment.',
};

/** Returns the `icon`, `title` and `advice` of the screen that reports an `ApiError`. */
export function getFailureContent({ code, kind }) {
	return FAILURES[code] ?? FAILURES[kind] ?? SERVER_FAILURE;
}

/** Tells the member, in a toast or a banner, what to do after an `ApiError`. */
export function describeFailure(error) {
	const { reason, advice } = getFailureContent(error);
	return reason ? `${reason} ${advice}` : advice;
}
