import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

const CONNECTION_ADVICE = 'Check your connection and try again.';

const CONNECTION_ERRORS = {
	timeout: {
		icon: 'hourglass-outline',
		title: 'This is taking too long',
		advice: CONNECTION_ADVICE,
	},
	offline: { icon: 'cloud-offline-outline', title: 'No connection', advice: CONNECTION_ADVICE },
};

const SERVER_ERROR = {
	icon: 'alert-circle-outline',
	title: 'Something went wrong',
	advice: 'The problem is on our side. Try again in a moment.',
};

/** A failed read. `subject` completes the sentence "We couldn’t load …". */
export function ErrorState({ error, subject, onRetry, isRetrying = false, isCompact = false }) {
	const { icon, title, advice } = CONNECTION_ERRORS[error.kind] ?? SERVER_ERROR;

	return (
		<EmptyState
			icon={icon}
			title={title}
			message={`We couldn’t load ${subject}. ${advice}`}
			isCompact={isCompact}
		>
			<Button
				label="Retry"
				variant={isCompact ? 'secondary' : 'primary'}
				isLoading={isRetrying}
				onPress={() => onRetry()}
			/>
		</EmptyState>
	);
}
