import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';

/** A search input with a clear button. Screen readers announce `label`. */
export function SearchField({ label, value, onChangeText, ...props }) {
	const clearButton = (
		<IconButton
			icon="close-circle"
			label="Clear text"
			size={18}
			color="muted-foreground"
			onPress={() => onChangeText('')}
		/>
	);

	return (
		<Input
			role="searchbox"
			aria-label={label}
			placeholder={label}
			icon="search"
			value={value}
			onChangeText={onChangeText}
			trailing={value ? clearButton : null}
			autoCapitalize="none"
			autoCorrect={false}
			enterKeyHint="search"
			{...props}
		/>
	);
}
