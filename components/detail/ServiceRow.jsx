import { router } from 'expo-router';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useProviderParams } from '@/hooks/providers/useProviderParams';
import { getCostHeadline, listCostCaveats } from '@/lib/estimates/estimateText';
import { getBreakdownHref } from '@/lib/providers/providerRoutes';

/** A QuotedService of the current route's provider, which opens its breakdown. */
export function ServiceRow({ quotedService, subtitle }) {
	const { providerId, area } = useProviderParams();
	const { service } = quotedService;

	return (
		<ListRow
			title={service.label}
			subtitle={subtitle}
			amount={getCostHeadline(quotedService)?.amount}
			hasChevron
			onPress={() => router.push(getBreakdownHref(providerId, { service: service.code, ...area }))}
		>
			{listCostCaveats(quotedService).map((caveat) => (
				<Text key={caveat} variant="note">
					{caveat}
				</Text>
			))}
		</ListRow>
	);
}
