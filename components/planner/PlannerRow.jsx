import { router } from 'expo-router';

import { DeletableRow } from '@/components/bookmarks/DeletableRow';
import { removeFromPlanner } from '@/components/planner/plannerActions';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { TONES } from '@/components/ui/tones';
import { PREVENTIVE_CAVEAT } from '@/lib/estimates/estimateText';
import { formatMoney } from '@/lib/format';
import { listItemNotes } from '@/lib/plannerItems';
import { getBreakdownHref } from '@/lib/providers/providerRoutes';

/** A planner item, with its PlannerItemEstimate when there is one. */
export function PlannerRow({ item, index, itemEstimate }) {
	const { providerId, providerName, serviceCode, serviceLabel, quantity } = item;
	const amount = itemEstimate?.yourCost && formatMoney(itemEstimate.yourCost);
	const notes = itemEstimate ? listItemNotes(itemEstimate) : [];

	return (
		<DeletableRow
			title={quantity > 1 ? `${serviceLabel}\u00a0×\u00a0${quantity}` : serviceLabel}
			subtitle={providerName}
			amount={amount}
			leading={<IconTile label={index + 1} className="narrow:h-7 narrow:w-7" />}
			hasChevron={!amount}
			onPress={() => router.push(getBreakdownHref(providerId, { service: serviceCode }))}
			onDelete={() => removeFromPlanner(item)}
		>
			{item.isPreventive && <Text variant="note">{PREVENTIVE_CAVEAT}</Text>}
			{notes.map(({ text, tone }) => (
				<Text key={text} variant="note" className={TONES[tone].text}>
					{text}
				</Text>
			))}
		</DeletableRow>
	);
}
