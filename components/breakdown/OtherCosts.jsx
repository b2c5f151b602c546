import { router } from 'expo-router';

import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useProviderParams } from '@/hooks/providers/useProviderParams';
import { describeCostAfterReset, describeCounterpart } from '@/lib/estimates/estimateText';
import { formatDate } from '@/lib/format';
import { getBreakdownHref } from '@/lib/providers/providerRoutes';

/** The cost of the diagnostic or screening version, and the cost after the plan resets. */
export function OtherCosts({ response: { estimate, counterpart, costAfterReset, benefits } }) {
	const { providerId, area } = useProviderParams();

	if (!counterpart && !costAfterReset) {
		return null;
	}
	const openBreakdown = (service) =>
		router.push(getBreakdownHref(providerId, { service: service.code, ...area }));

	return (
		<ListGroup>
			{counterpart && (
				<ListRow
					{...describeCounterpart(counterpart)}
					leading={<IconTile icon="pulse-outline" />}
					hasChevron
					onPress={() => openBreakdown(counterpart.service)}
				/>
			)}
			{costAfterReset && (
				<ListRow
					title={describeCostAfterReset(costAfterReset, estimate)}
					subtitle={`From ${formatDate(benefits.resetsOn)}, if benefits stay the same`}
					leading={<IconTile icon="calendar-outline" />}
				/>
			)}
		</ListGroup>
	);
}
