import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm, useFormState } from 'react-hook-form';

/** Creates the form of a CorrectionSheet, and tells the sheet whether it has unsaved changes. */
export function useCorrectionForm({ schema, defaultValues, onDirtyChange }) {
	const { control, handleSubmit, resetField } = useForm({
		resolver: standardSchemaResolver(schema),
		defaultValues,
	});
	const { isDirty, dirtyFields } = useFormState({ control });

	useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

	return { control, handleSubmit, resetField, dirtyFields };
}
