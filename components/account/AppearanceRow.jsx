import { useState } from 'react';

import { reportFailedSave } from '@/components/status/reportFailedSave';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { RadioRow } from '@/components/ui/radio-row';
import { Text } from '@/components/ui/text';
import { saveColorScheme, useColorSchemeStore } from '@/stores/colorScheme';

const OPTIONS = {
	system: { label: 'System', icon: 'phone-portrait-outline' },
	light: { label: 'Light', icon: 'sunny-outline' },
	dark: { label: 'Dark', icon: 'moon-outline' },
};

export function AppearanceRow() {
	const preference = useColorSchemeStore((state) => state.preference);
	const [isOpen, setIsOpen] = useState(false);

	return (
		<>
			<ListRow
				title="Appearance"
				value={OPTIONS[preference].label}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			<PageSheet isOpen={isOpen} title="Appearance" onClose={() => setIsOpen(false)}>
				<PageSheetBody>
					<ListGroup role="radiogroup">
						{Object.entries(OPTIONS).map(([value, { label, icon }]) => (
							<RadioRow
								key={value}
								title={label}
								leading={<IconTile icon={icon} />}
								isSelected={value === preference}
								onPress={() => saveColorScheme(value).catch(reportFailedSave)}
							/>
						))}
					</ListGroup>
					<Text variant="note">System follows your phone’s light or dark setting.</Text>
				</PageSheetBody>
			</PageSheet>
		</>
	);
}
