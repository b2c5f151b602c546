import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { describeFailure } from '@/lib/failureText';

/** A ListRow that asks `question`, then runs the async `action` and reports how it ended. */
export function ConfirmedActionRow({
	question,
	consequence,
	confirmLabel,
	action,
	successMessage,
	failureMessage,
	...rowProps
}) {
	const [isOpen, setIsOpen] = useState(false);
	const { mutate, isPending } = useMutation({
		mutationFn: action,
		onSuccess: () => showToast(successMessage),
		onError: (error) => showToast(`${failureMessage} ${describeFailure(error)}`, 'error'),
		onSettled: () => setIsOpen(false),
	});

	return (
		<>
			<ListRow {...rowProps} onPress={() => setIsOpen(true)} />
			<AlertDialog
				isOpen={isOpen}
				title={question}
				message={consequence}
				confirmLabel={confirmLabel}
				isLoading={isPending}
				onConfirm={() => mutate()}
				onCancel={() => setIsOpen(false)}
			/>
		</>
	);
}
