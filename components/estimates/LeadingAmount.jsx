import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { cn } from '@/lib/cn';
import { formatMoney } from '@/lib/format';

/** The large amount that leads a card or a screen, under its `label` and an optional `badge`. */
export function LeadingAmount({ label, amount, badge }) {
	const isLargeText = useIsLargeText();

	return (
		<View className="max-w-full">
			<View
				className={cn(
					'gap-2',
					isLargeText ? 'items-start' : 'flex-row items-center justify-between',
				)}
			>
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
