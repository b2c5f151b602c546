import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { LanguageRow } from '@/components/filters/LanguageRow';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { NO_FILTERS, SEGMENTED_FILTERS } from '@/constants/filters';

export function FiltersSheet({ isOpen, filters, onSubmit, onClose }) {
	return (
		<PageSheet isOpen={isOpen} title="Filters" onClose={onClose}>
			<FiltersForm filters={filters} onSubmit={onSubmit} />
		</PageSheet>
	);
}

function FiltersForm({ filters, onSubmit }) {
	const [draft, setDraft] = useState(filters);
	const updateDraft = (changes) => setDraft({ ...draft, ...changes });

	const buttons = (
		<View className="flex-row gap-2.5">
			<Button label="Clear" variant="secondary" onPress={() => setDraft(NO_FILTERS)} />
			<Button label="Show results" className="flex-1" onPress={() => onSubmit(draft)} />
		</View>
	);

	return (
		<PageSheetBody footer={buttons}>
			{SEGMENTED_FILTERS.map(({ name, label, options }) => (
				<Fragment key={name}>
					<SectionHeading title={label} />
					<SegmentedControl
						label={label}
						options={options}
						value={draft[name]}
						onChange={(value) => updateDraft({ [name]: value })}
					/>
				</Fragment>
			))}
			<ListGroup className="mt-3">
				<SwitchRow
					title="Accepting new patients"
					isChecked={draft.acceptsNewPatients === true}
					onChange={(isChecked) => updateDraft({ acceptsNewPatients: isChecked ? true : null })}
				/>
				<SwitchRow
					title="Leave out hospitals"
					isChecked={draft.isHospital === false}
					onChange={(isChecked) => updateDraft({ isHospital: isChecked ? false : null })}
				/>
				<LanguageRow value={draft.language} onChange={(language) => updateDraft({ language })} />
			</ListGroup>
		</PageSheetBody>
	);
}
