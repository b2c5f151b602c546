import { useState } from 'react';

import { PlannerEditRow } from '@/components/planner/PlannerEditRow';
import { PlannerRow } from '@/components/planner/PlannerRow';
import { ListGroup } from '@/components/ui/list-group';
import { SectionHeading } from '@/components/ui/section-heading';
import { TextLink } from '@/components/ui/text-link';
import { getItemKey } from '@/lib/plannerItems';

export function PlannerList({ items, estimate }) {
	const [isEditing, setIsEditing] = useState(false);
	const editLink = (
		<TextLink
			size="small"
			label={isEditing ? 'Done' : 'Edit'}
			onPress={() => setIsEditing(!isEditing)}
		/>
	);

	function renderRow(item, index) {
		const key = getItemKey(item);
		return isEditing ? (
			<PlannerEditRow key={key} item={item} index={index} isLast={index === items.length - 1} />
		) : (
			<PlannerRow key={key} item={item} index={index} itemEstimate={estimate?.items[index]} />
		);
	}

	return (
		<>
			<SectionHeading title="In the order you’ll get them" action={editLink} />
			<ListGroup>{items.map(renderRow)}</ListGroup>
		</>
	);
}
