import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { Text } from '@/components/ui/text';

const DISCLOSURES = [
	{
		icon: 'receipt-outline',
		title: 'Your bill follows the care you get',
		text: 'If you need more or different care on the day, the amount changes with it.',
	},
	{
		icon: 'shield-outline',
		title: 'An estimate doesn’t promise coverage',
		text: 'Your insurer decides what it pays once it has the claim.',
	},
	{
		icon: 'people-outline',
		title: 'Out-of-network bills aren’t counted',
		text: 'Anyone outside your network who takes part in your care may bill you separately.',
	},
	{
		icon: 'heart-outline',
		title: 'Preventive care may be free',
		text: 'A routine checkup or screening can cost nothing when it’s billed as preventive.',
	},
];

export function LearnMoreSheet({ isOpen, onClose }) {
	return (
		<PageSheet isOpen={isOpen} title="About estimates" onClose={onClose}>
			<PageSheetBody className="gap-6 pt-4" footer={<Button label="Got it" onPress={onClose} />}>
				{DISCLOSURES.map(({ icon, title, text }) => (
					<View key={title} accessible className="flex-row gap-3.5">
						<IconTile icon={icon} className="h-11 w-11" />
						<View className="flex-1 gap-0.5">
							<Text variant="rowTitle">{title}</Text>
							<Text variant="muted">{text}</Text>
						</View>
					</View>
				))}
			</PageSheetBody>
		</PageSheet>
	);
}
