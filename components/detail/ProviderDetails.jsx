import { router } from 'expo-router';

import { SnapshotBanner } from '@/components/bookmarks/SnapshotBanner';
import { CostCard } from '@/components/detail/CostCard';
import { FindProviderButton } from '@/components/detail/FindProviderButton';
import { ProviderActions } from '@/components/detail/ProviderActions';
import { ProviderFacts } from '@/components/detail/ProviderFacts';
import { ProviderHeading } from '@/components/detail/ProviderHeading';
import { ProviderLocation } from '@/components/detail/ProviderLocation';
import { ReviewsSection } from '@/components/detail/ReviewsSection';
import { ServicesSection } from '@/components/detail/ServicesSection';
import { Banner } from '@/components/ui/banner';
import { Text } from '@/components/ui/text';
import { usePlanStatus } from '@/hooks/bookmarks/usePlanStatus';
import { useProviderParams } from '@/hooks/providers/useProviderParams';
import { formatDate } from '@/lib/format';
import { getBreakdownHref } from '@/lib/providers/providerRoutes';
import { removeCostBenefits } from '@/lib/snapshots';
import { useLink } from '@/stores/link';

/** The content of Provider Detail. Its props are the result of useProviderListing. */
export function ProviderDetails({
	query,
	listing,
	isLive,
	hasLeftNetwork,
	isBookmarked,
	toggleBookmark,
}) {
	const { serviceCode, distanceMiles, area } = useProviderParams();
	const { provider } = listing;
	// An in-network estimate would mislead about a provider who has left.
	const cost = hasLeftNetwork ? null : listing.cost;
	// The deductible and copay of another plan, or of a plan year that has ended, no longer apply.
	const isPlanUsable = usePlanStatus(listing.plan) === 'current' || isLive;
	const openBreakdown = () =>
		router.push(getBreakdownHref(provider.id, { service: serviceCode, ...area }));

	return (
		<>
			{hasLeftNetwork && <LeftNetworkBanner />}
			{!isLive && !hasLeftNetwork && <SnapshotBanner snapshot={listing} onRetry={query.refetch} />}
			<ProviderHeading provider={provider} isInNetwork={!hasLeftNetwork} />
			<ProviderActions
				provider={provider}
				cost={cost}
				isBookmarked={isBookmarked}
				onToggleBookmark={toggleBookmark}
			/>
			{cost && (
				<CostCard
					cost={isPlanUsable ? cost : removeCostBenefits(cost)}
					priceLevel={listing.priceLevel}
					isLive={isLive}
					onOpenBreakdown={openBreakdown}
				/>
			)}
			{cost && <ProviderLocation provider={provider} distanceMiles={distanceMiles} />}
			<ProviderFacts provider={provider} />
			{isLive && <ServicesSection />}
			{!cost && <ProviderLocation provider={provider} distanceMiles={distanceMiles} />}
			{isLive && <ReviewsSection providerId={provider.id} />}
			{isLive && provider.updatedOn ? <ListingDate date={provider.updatedOn} /> : null}
		</>
	);
}

function LeftNetworkBanner() {
	return (
		<Banner
			icon="alert-circle"
			title="Your plan doesn’t list this provider now."
			message="Care here could cost much more."
			action={<FindProviderButton size="small" />}
			className="flex-col items-stretch"
		/>
	);
}

function ListingDate({ date }) {
	const link = useLink();

	return (
		<Text variant="note">
			Listing updated by {link?.insurerName} on {formatDate(date)}.
		</Text>
	);
}
