import { LinkExpiredBanner } from '@/components/status/LinkExpiredBanner';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';

/** The failed `query` of a plan route. An expired link is fixed by relinking, not by Retry. */
export function PlanErrorState({ query, subject }) {
	if (query.error.code === 'link_expired') {
		return (
			<>
				<LinkExpiredBanner message="Relink to see your costs." />
				<EmptyState
					icon="lock-closed-outline"
					title="Relink to continue"
					message={`We need your plan to load ${subject}.`}
				/>
			</>
		);
	}
	return (
		<ErrorState
			error={query.error}
			subject={subject}
			onRetry={query.refetch}
			isRetrying={query.isFetching}
		/>
	);
}
