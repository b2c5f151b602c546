import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { getFailureContent } from '@/lib/failureText';

/** A failed read. `subject` completes the sentence "We couldn’t load …". */
export function ErrorState({ error, subject, onRetry, isRetrying = false, isCompact = false }) {
	const { icon, title, advice } = getFailureContent(error);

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
