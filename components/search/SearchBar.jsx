import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { SearchField } from '@/components/ui/search-field';
import { TextLink } from '@/components/ui/text-link';
import { searchFormSchema } from '@/schemas/search';

/** Owns the typed text, so that a keystroke re-renders nothing else. Submits only a valid term. */
export function SearchBar({ initialTerm, onChangeText, onSubmit, onCancel, ...fieldProps }) {
	const { control, handleSubmit } = useForm({
		resolver: standardSchemaResolver(searchFormSchema),
		defaultValues: { term: initialTerm },
	});
	const { field, fieldState } = useController({ control, name: 'term' });

	function handleChangeText(text) {
		field.onChange(text);
		onChangeText(text);
	}

	return (
		<View className="flex-row items-start gap-3 px-4 py-2">
			<View className="flex-1">
				<SearchField
					label="Search"
					value={field.value}
					error={fieldState.error?.message}
					onChangeText={handleChangeText}
					onSubmitEditing={handleSubmit(({ term }) => onSubmit(term))}
					submitBehavior="submit"
					{...fieldProps}
				/>
			</View>
			<TextLink label="Cancel" className="min-h-12 justify-center" onPress={onCancel} />
		</View>
	);
}
