import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { joinDetails } from '@/lib/format';

/** One attribute from `compareAttributes`, with a cell below each of the compared `rows`. */
export function AttributeRow({ attribute: { label, cells }, rows }) {
	return (
		<View className="gap-0.5 pb-2.5">
			<Separator className="mx-2.5 mb-2" />
			<Text variant="note" role="heading" className="px-2.5 narrow:px-2">
				{label}
			</Text>
			<View className="flex-row items-start gap-2">
				{cells.map(({ text, isBest }, index) => (
					<View
						key={rows[index].id}
						accessible
						aria-label={joinDetails(rows[index].name, text ?? 'Unknown', isBest && 'Best')}
						className="flex-1 flex-row items-center gap-1 pl-2.5 narrow:gap-0.5 narrow:pl-2"
					>
						<Text
							variant={text ? 'strong' : 'muted'}
							className={cn('shrink narrow:text-sm', isBest && 'text-success')}
						>
							{text ?? '—'}
						</Text>
						{isBest && <Icon name="checkmark-circle" size={15} color="success" />}
					</View>
				))}
			</View>
		</View>
	);
}
