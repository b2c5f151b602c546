import { useState } from 'react';

import { InfoRow } from '@/components/app/InfoRow';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';

/** A link to a sheet that says what a member can do about a missing insurer or plan. */
export function NotListedHelp({ title, introduction, steps }) {
	const [isOpen, setIsOpen] = useState(false);
	const closeSheet = () => setIsOpen(false);

	return (
		<>
			<TextLink label={title} className="self-start" onPress={() => setIsOpen(true)} />
			<PageSheet isOpen={isOpen} title={title} onClose={closeSheet}>
				<PageSheetBody footer={<Button label="Back to the list" onPress={closeSheet} />}>
					<Text variant="muted">{introduction}</Text>
					<ListGroup>
						{steps.map((step) => (
							<InfoRow key={step.title} {...step} />
						))}
					</ListGroup>
				</PageSheetBody>
			</PageSheet>
		</>
	);
}
