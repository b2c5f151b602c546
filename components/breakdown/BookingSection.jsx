import { router } from 'expo-router';
import { useState } from 'react';

import { CallSheet } from '@/components/breakdown/CallSheet';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { getProviderHref } from '@/lib/providers/providerRoutes';
import { getProviderIcon } from '@/lib/providers/providerText';

export function BookingSection({ response }) {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { provider, service, quote } = response;

	return (
		<>
			<SectionHeading title="Before you book" />
			<ListGroup>
				{quote.needsReferral && (
					<ListRow
						title="You may need a referral"
						subtitle="Your plan asks your primary care doctor to send you first."
						leading={<IconTile icon="arrow-redo-outline" />}
					/>
				)}
				{service.needsPriorAuthorization && (
					<ListRow
						title="Prior authorization is usual"
						subtitle="Most plans must approve this first. Your doctor’s office asks for it."
						leading={<IconTile icon="document-text-outline" />}
					/>
				)}
				<ListRow
					title="What to ask when you call"
					subtitle={`Billing code ${service.billingCode}`}
					leading={<IconTile icon="chatbubble-ellipses-outline" />}
					hasChevron
					onPress={() => setIsSheetOpen(true)}
				/>
				<ListRow
					title={provider.name}
					subtitle={provider.address}
					leading={<IconTile icon={getProviderIcon(provider.type)} />}
					hasChevron
					onPress={() => router.push(getProviderHref(provider.id, { service: service.code }))}
				/>
			</ListGroup>
			<CallSheet response={response} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
		</>
	);
}
