import { useState } from 'react';

import { BenefitsPlaceholder } from '@/components/benefits/BenefitsPlaceholder';
import { AlertDialog } from '@/components/ui/alert-dialog';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { showToast } from '@/components/ui/toast';
import { useBenefits, useUpdateBenefits } from '@/hooks/benefits/useBenefits';
import { describeFailure } from '@/lib/failureText';

/**
 * A sheet that loads the benefits for a form, saves the form's patch, and asks before it discards
 * changes. `renderForm` receives `{ benefits, isSaving, onSave, onDirtyChange }`.
 */
export function CorrectionSheet({ isOpen, title, onClose, renderForm }) {
	const [isDirty, setIsDirty] = useState(false);
	const [isConfirming, setIsConfirming] = useState(false);

	function closeSheet() {
		setIsDirty(false);
		setIsConfirming(false);
		onClose();
	}

	return (
		<PageSheet
			isOpen={isOpen}
			title={title}
			onClose={isDirty ? () => setIsConfirming(true) : closeSheet}
		>
			<SheetContent renderForm={renderForm} onDirtyChange={setIsDirty} onSaved={closeSheet} />
			<AlertDialog
				isOpen={isConfirming}
				title="Discard your changes?"
				message="What you entered hasn’t been saved."
				confirmLabel="Discard"
				cancelLabel="Keep editing"
				onConfirm={closeSheet}
				onCancel={() => setIsConfirming(false)}
			/>
		</PageSheet>
	);
}

function SheetContent({ renderForm, onDirtyChange, onSaved }) {
	const query = useBenefits();
	const update = useUpdateBenefits();

	function savePatch(patch) {
		update.mutate(patch, {
			onSuccess: onSaved,
			onError: (error) => showToast(`Couldn’t save. ${describeFailure(error)}`, 'error'),
		});
	}

	if (!query.benefits) {
		return (
			<PageSheetBody>
				<BenefitsPlaceholder query={query} />
			</PageSheetBody>
		);
	}
	return renderForm({
		benefits: query.benefits,
		isSaving: update.isPending,
		onSave: savePatch,
		onDirtyChange,
	});
}
