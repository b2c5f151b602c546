import { router } from 'expo-router';

import { ServiceRow } from '@/components/detail/ServiceRow';
import { RetryRow } from '@/components/status/RetryRow';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { ListSkeleton } from '@/components/ui/skeleton';
import { StaleBadge } from '@/components/ui/stale-badge';
import { TextLink } from '@/components/ui/text-link';
import { useBenefits } from '@/hooks/benefits/useBenefits';
import { useProviderParams } from '@/hooks/providers/useProviderParams';
import { useProviderServices } from '@/hooks/providers/useProviderQueries';
import { formatNumber } from '@/lib/format';
import { getServicesHref } from '@/lib/providers/providerRoutes';

const PREVIEW_COUNT = 3;

/** The provider's most common priced services, other than the one on the cost card. */
export function ServicesSection() {
	const { providerId, serviceCode, area } = useProviderParams();
	const query = useProviderServices(providerId);
	const totalCount = query.data?.totalCount ?? 0;
	const items = query.data?.items.filter(({ service }) => service.code !== serviceCode);

	if (serviceCode && items?.length === 0) {
		return null;
	}
	const allServicesLink = totalCount > PREVIEW_COUNT && (
		<TextLink
			size="small"
			label={`All ${formatNumber(totalCount)} services`}
			onPress={() => router.push(getServicesHref(providerId, area))}
		/>
	);

	return (
		<>
			<SectionHeading title="Your estimated cost here" action={allServicesLink} />
			<ServicesPreview query={query} items={items} />
		</>
	);
}

function ServicesPreview({ query, items }) {
	const { isStale } = useBenefits();

	if (query.isPending) {
		return <ListSkeleton label="Loading services" rowCount={PREVIEW_COUNT} />;
	}
	if (!items) {
		return <RetryRow subject="services" onRetry={query.refetch} />;
	}
	if (items.length === 0) {
		return (
			<ListGroup>
				<ListRow title="No published prices" subtitle="Ask the provider before you book." />
			</ListGroup>
		);
	}
	return (
		<>
			{isStale && <StaleBadge />}
			<ListGroup>
				{items.slice(0, PREVIEW_COUNT).map((item) => (
					<ServiceRow key={item.service.code} quotedService={item} />
				))}
			</ListGroup>
		</>
	);
}
