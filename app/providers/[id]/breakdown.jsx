import { Redirect, router } from 'expo-router';

import { Breakdown } from '@/components/breakdown/Breakdown';
import { ProviderErrorState } from '@/components/detail/ProviderErrorState';
import { CostSkeleton } from '@/components/estimates/CostSkeleton';
import { PlannerFooter } from '@/components/planner/PlannerFooter';
import { ShareSheet } from '@/components/sharing/ShareSheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { StackHeader } from '@/components/ui/stack-header';
import { useProviderParams } from '@/hooks/providers/useProviderParams';
import {
	hasLeftNetwork,
	refetchProvider,
	useProviderQuote,
} from '@/hooks/providers/useProviderQueries';
import { useProviderShare } from '@/hooks/useShare';
import { describeMissingPrice, ESTIMATE_UNAVAILABLE } from '@/lib/estimates/estimateText';
import { joinDetails } from '@/lib/format';
import { getProviderHref } from '@/lib/providers/providerRoutes';

const TITLE = 'Cost breakdown';

export default function BreakdownScreen() {
	const { providerId, serviceCode } = useProviderParams();
	const query = useProviderQuote(providerId, serviceCode);

	if (!serviceCode) {
		return <Redirect href={getProviderHref(providerId)} />;
	}
	if (query.data?.quote && !hasLeftNetwork(query)) {
		return <PricedScreen query={query} />;
	}
	return (
		<Screen>
			<StackHeader title={TITLE} />
			<Placeholder query={query} />
		</Screen>
	);
}

function PricedScreen({ query }) {
	const { provider, service } = query.data;
	const { share, sheetProps } = useProviderShare(provider, query.data);

	return (
		<Screen
			footer={<PlannerFooter provider={provider} service={service} />}
			onRefresh={() => refetchProvider(provider.id)}
		>
			<StackHeader
				title={TITLE}
				subtitle={joinDetails(service.shortLabel, provider.name)}
				actions={<IconButton icon="share-outline" label="Share" onPress={share} />}
			/>
			<Breakdown query={query} />
			<ShareSheet {...sheetProps} />
		</Screen>
	);
}

function Placeholder({ query }) {
	if (query.isError) {
		return <ProviderErrorState query={query} subject="this estimate" />;
	}
	if (query.isPending) {
		return (
			<SkeletonGroup label="Loading cost breakdown">
				<CostSkeleton rowCount={7} />
				<Skeleton className="h-24 rounded-xl bg-card" />
				<Skeleton className="h-28 rounded-xl bg-card" />
			</SkeletonGroup>
		);
	}
	const { provider, service } = query.data;
	return (
		<EmptyState
			icon="pricetag-outline"
			title={ESTIMATE_UNAVAILABLE}
			message={describeMissingPrice(service)}
		>
			<Button label="View provider" onPress={() => router.replace(getProviderHref(provider.id))} />
		</EmptyState>
	);
}
