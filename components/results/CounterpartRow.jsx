import { openResults } from '@/components/search/openResults';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';

/** Leads from a screening to its diagnostic version. Renders nothing for other services. */
export function CounterpartRow({ search, summary: { service, groupMembers } }) {
	const counterpart = groupMembers.find(({ code }) => code === service.counterpartCode);

	if (!counterpart || !service.preventiveCondition) {
		return null;
	}
	const counterpartSearch = { ...search, term: counterpart.label, termCode: counterpart.code };

	return (
		<ListGroup>
			<ListRow
				title="See the diagnostic cost"
				subtitle="If you have a symptom or a finding"
				leading={<IconTile icon="swap-horizontal" />}
				hasChevron
				onPress={() => openResults(counterpartSearch)}
			/>
		</ListGroup>
	);
}
