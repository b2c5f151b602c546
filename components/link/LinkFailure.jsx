import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TextLink } from '@/components/ui/text-link';
import { describeFailure } from '@/lib/failureText';

const FAILURES = {
	link_denied: {
		icon: 'hand-left-outline',
		title: 'Access wasn’t allowed',
		message:
			'We need to read your plan and claims to estimate your costs. Try again, and allow access on your insurer’s page.',
	},
	link_failed: {
		message: 'Your insurer didn’t confirm the sign-in. Please try again.',
	},
	no_active_coverage: {
		icon: 'calendar-outline',
		title: 'No active medical plan',
		message:
			'Your insurer shows no medical coverage for you today. If your plan starts later, link it then. Otherwise, call the number on your card.',
	},
	insurer_unavailable: {
		icon: 'cloud-offline-outline',
		title: 'Your insurer isn’t responding',
		message: 'The problem is on their side. Try again in a few minutes.',
	},
	page_failed: {
		icon: 'cloud-offline-outline',
		title: 'Your insurer’s page didn’t load',
		message: 'Check your connection and try again.',
	},
};

export function LinkFailure({ error, onRetry, onClose }) {
	return (
		<EmptyState
			icon="alert-circle-outline"
			title="We couldn’t link your plan"
			message={describeFailure(error)}
			{...FAILURES[error.code]}
		>
			<Button label="Retry" onPress={onRetry} />
			<TextLink label="Go back" className="mt-2" onPress={onClose} />
		</EmptyState>
	);
}
