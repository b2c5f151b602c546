import { FindProviderButton } from '@/components/detail/FindProviderButton';
import { PlanErrorState } from '@/components/status/PlanErrorState';
import { EmptyState } from '@/components/ui/empty-state';
import { hasLeftNetwork } from '@/hooks/providers/useProviderQueries';

/** The failed `query` of a provider, who may have left the network. */
export function ProviderErrorState({ query, subject }) {
	if (!hasLeftNetwork(query)) {
		return <PlanErrorState query={query} subject={subject} />;
	}
	return (
		<EmptyState
			icon="shield-outline"
			title="Not in your network"
			message="Your plan doesn’t list this provider now, so care there could cost much more."
		>
			<FindProviderButton />
		</EmptyState>
	);
}
