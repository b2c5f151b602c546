import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { MAX_FONT_SCALE, Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemeColors } from '@/hooks/useThemeColors';
import { describeSource } from '@/lib/benefits/accumulators';
import { cn } from '@/lib/cn';
import { formatShortMoney } from '@/lib/format';

/** An editable dollar amount, with its `source` or, if it is unknown, the `total` it counts toward. */
export function AmountRow({ control, name, sectionTitle, title, source, enteredOn, total }) {
	const colors = useThemeColors();
	const isLargeText = useIsLargeText();
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error, isDirty },
	} = useController({ control, name });

	function describeValue() {
		if (isDirty) {
			return value === '' ? 'Returns to your insurer’s figure' : 'Not saved yet';
		}
		if (source) {
			return describeSource(source, enteredOn);
		}
		return total ? `Of ${formatShortMoney(total)}` : 'Not known';
	}

	return (
		<View className="gap-1 py-2 pl-4 pr-2">
			<View className={cn('gap-2', !isLargeText && 'flex-row items-center')}>
				<View className="shrink grow">
					<Text className="font-medium">{title}</Text>
					<View className="flex-row flex-wrap gap-x-1.5">
						<Text variant="note">{describeValue()}</Text>
						{source === 'member' && !isDirty && (
							<TextLink
								label="Undo"
								aria-label={`Undo ${sectionTitle}, ${title}`}
								size="small"
								onPress={() => onChange('')}
							/>
						)}
					</View>
				</View>
				<TextInput
					ref={ref}
					aria-label={`${sectionTitle}, ${title}`}
					value={value}
					onChangeText={onChange}
					onBlur={onBlur}
					placeholder="Add amount"
					placeholderTextColor={colors.link}
					inputMode="decimal"
					enterKeyHint="done"
					selectTextOnFocus
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					className={cn(
						'min-h-11 rounded-lg border-2 border-background bg-background px-2 font-semibold text-[15px] text-foreground focus:border-link',
						!isLargeText && 'w-[116px] shrink-0 text-right',
						error && 'border-destructive focus:border-destructive',
					)}
				/>
			</View>
			<FieldError message={error?.message} />
		</View>
	);
}
