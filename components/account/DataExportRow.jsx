import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { useDataExport } from '@/hooks/useDataExport';

const STATUS_CONTENT = {
	idle: {
		icon: 'download-outline',
		title: 'Get a copy of your data',
		message:
			'One file with everything our servers hold about you. Your searches, bookmarks and planner are stored only on this phone.',
		buttonLabel: 'Prepare my file',
	},
	pending: {
		icon: 'hourglass-outline',
		title: 'Preparing your file',
		message: 'This usually takes a few seconds. You can close this and come back.',
		buttonLabel: 'Preparing',
		rowValue: 'Preparing',
	},
	ready: {
		icon: 'document-text-outline',
		title: 'Your file is ready',
		message: 'It opens in your browser. It has details of your plan, so keep it somewhere private.',
		buttonLabel: 'Download',
		rowValue: 'Ready',
	},
	failed: {
		icon: 'alert-circle-outline',
		title: 'We couldn’t get your file',
		message: 'Check your connection, or try again in a few minutes.',
		buttonLabel: 'Retry',
	},
};

export function DataExportRow() {
	const { status, startExport, openExport } = useDataExport();
	const [isOpen, setIsOpen] = useState(false);
	const { buttonLabel, rowValue, ...content } = STATUS_CONTENT[status];

	const button = (
		<Button
			label={buttonLabel}
			isLoading={status === 'pending'}
			onPress={status === 'ready' ? openExport : startExport}
		/>
	);

	return (
		<>
			<ListRow
				title="Download my data"
				value={rowValue}
				hasChevron
				onPress={() => setIsOpen(true)}
			/>
			<PageSheet isOpen={isOpen} title="Download my data" onClose={() => setIsOpen(false)}>
				<PageSheetBody footer={button}>
					<EmptyState {...content} />
				</PageSheetBody>
			</PageSheet>
		</>
	);
}
