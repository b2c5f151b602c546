import { ProviderDetails } from '@/components/detail/ProviderDetails';
import { ProviderErrorState } from '@/components/detail/ProviderErrorState';
import { ProviderSkeleton } from '@/components/detail/ProviderSkeleton';
import { Screen } from '@/components/ui/screen';
import { useProviderListing } from '@/hooks/providers/useProviderListing';
import { useProviderParams } from '@/hooks/providers/useProviderParams';
import { refetchProvider } from '@/hooks/providers/useProviderQueries';

export default function ProviderScreen() {
	const params = useProviderParams();
	const state = useProviderListing(params);
	const { query, listing } = state;

	if (listing) {
		return (
			<Screen onRefresh={() => refetchProvider(params.providerId)}>
				<ProviderDetails {...state} />
			</Screen>
		);
	}
	return (
		<Screen>
			{query.isError ? (
				<ProviderErrorState query={query} subject="this provider" />
			) : (
				<ProviderSkeleton />
			)}
		</Screen>
	);
}
