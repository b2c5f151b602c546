import { useState } from 'react';

import { RuleRow } from '@/components/benefits/RuleRow';
import { RuleSheet } from '@/components/benefits/RuleSheet';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { describeSource } from '@/lib/benefits/accumulators';

/** A row that expands to every category's rule, each of which opens its editor. */
export function EditableRules({ rules }) {
	const [isExpanded, setIsExpanded] = useState(false);
	// The category outlasts `isOpen`, so the sheet keeps its content while it slides away.
	const [editor, setEditor] = useState({ isOpen: false, category: rules[0].category });
	const hasCorrections = rules.some(({ source }) => source === 'member');

	return (
		<>
			<ListGroup>
				<ListRow
					title="Copays and coinsurance"
					subtitle={hasCorrections ? 'With your corrections' : describeSource('plan')}
					trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />}
					aria-expanded={isExpanded}
					onPress={() => setIsExpanded(!isExpanded)}
				/>
				{isExpanded &&
					rules.map((benefit) => (
						<RuleRow
							key={benefit.category}
							benefit={benefit}
							onPress={() => setEditor({ isOpen: true, category: benefit.category })}
						/>
					))}
			</ListGroup>
			<RuleSheet {...editor} onClose={() => setEditor({ ...editor, isOpen: false })} />
		</>
	);
}
