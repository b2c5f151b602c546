import { useState } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { RadioRow } from '@/components/ui/radio-row';
import { LANGUAGES } from '@/constants/filters';

/** Shows the language filter, and opens the list of languages. A null `value` is any language. */
export function LanguageRow({ value, onChange }) {
	const [isOpen, setIsOpen] = useState(false);

	function selectLanguage(language) {
		onChange(language);
		setIsOpen(false);
	}

	return (
		<>
			<ListRow title="Language" value={value ?? 'Any'} hasChevron onPress={() => setIsOpen(true)} />
			<PageSheet isOpen={isOpen} title="Language" onClose={() => setIsOpen(false)}>
				<PageSheetBody>
					<ListGroup role="radiogroup">
						{[null, ...LANGUAGES].map((language) => (
							<RadioRow
								key={language ?? 'any'}
								title={language ?? 'Any language'}
								isSelected={language === value}
								onPress={() => selectLanguage(language)}
							/>
						))}
					</ListGroup>
				</PageSheetBody>
			</PageSheet>
		</>
	);
}
