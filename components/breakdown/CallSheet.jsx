import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { Text } from '@/components/ui/text';
import { useContactProvider } from '@/hooks/providers/useContactProvider';
import { listCallQuestions } from '@/lib/estimates/callQuestions';
import { formatPhone } from '@/lib/format';

export function CallSheet({ response, isOpen, onClose }) {
	const { callProvider } = useContactProvider();
	const { provider, service } = response;
	const callButton = provider.phone && (
		<Button
			icon="call"
			label={`Call ${formatPhone(provider.phone)}`}
			onPress={() => callProvider(provider)}
		/>
	);

	return (
		<PageSheet isOpen={isOpen} title="What to ask" onClose={onClose}>
			<PageSheetBody footer={callButton}>
				<Text variant="muted">
					{service.label} at {provider.name}
				</Text>
				<View className="flex-row flex-wrap gap-2">
					<Identifier label="Billing code" value={service.billingCode} />
					<Identifier label="Provider ID (NPI)" value={provider.npi} />
				</View>
				<ListGroup>
					{listCallQuestions(response).map((question, index) => (
						<ListRow key={question} title={question} leading={<IconTile label={index + 1} />} />
					))}
				</ListGroup>
				<Text variant="note">
					With these two numbers, your insurer can confirm the estimate too. Its phone number is on
					your card.
				</Text>
			</PageSheetBody>
		</PageSheet>
	);
}

function Identifier({ label, value }) {
	return (
		<Card accessible aria-label={`${label}: ${value}`} className="grow py-3">
			<Text variant="note">{label}</Text>
			<Text selectable className="font-bold text-xl">
				{value}
			</Text>
		</Card>
	);
}
