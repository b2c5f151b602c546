import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatMoney } from '@/lib/format';

/** The large amount that leads a card or a screen, under its `label` and an optional `badge`. */
export function LeadingAmount({ label, amount, badge }) {
	return (
		<View className="max-w-full">
			<View className="flex-row items-center justify-between gap-2">
				<Text variant="note" className="shrink" aria-hidden>
					{label}
				</Text>
				{badge}
			</View>
			<Text
				variant="amount"
				className="narrow:text-3xl"
				aria-label={`${label}: ${formatMoney(amount)}`}
			>
				{formatMoney(amount)}
			</Text>
		</View>
	);
}
