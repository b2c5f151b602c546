import { router } from 'expo-router';
import { useWindowDimensions } from 'react-native';

import { ConfirmedActionRow } from '@/components/account/ConfirmedActionRow';
import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { joinDetails } from '@/lib/format';
import { describeMemberId } from '@/lib/link/memberId';
import { useLink } from '@/stores/link';
import { unlinkInsurance } from '@/stores/linkActions';

const MIN_WIDTH_WITH_BADGE = 360;
const STATUS_BADGES = {
	linked: { label: 'Linked', tone: 'success' },
	expired: { label: 'Expired', tone: 'warning' },
	ended: { label: 'Ended', tone: 'warning' },
};

export function InsuranceRows() {
	const link = useLink();
	// Without a plan, the list of insurers is already below this screen in the stack.
	const openInsurers = () => (link?.planId ? router.push('/link') : router.dismissTo('/link'));

	if (!link) {
		return (
			<ListGroup>
				<ListRow
					title="Link insurance"
					subtitle="No plan is linked yet"
					leading={<IconTile icon="shield-outline" />}
					hasChevron
					onPress={openInsurers}
				/>
			</ListGroup>
		);
	}
	return (
		<ListGroup>
			<LinkedPlanRow link={link} />
			{link.hasActiveCoverage && (
				<ListRow
					title={link.planId ? 'Change plan' : 'Choose plan'}
					hasChevron
					onPress={() => router.push('/link/plan')}
				/>
			)}
			<ListRow title="Relink insurance" hasChevron onPress={openInsurers} />
			<ConfirmedActionRow
				title="Unlink insurance"
				hasChevron
				question={`Unlink ${link.insurerName}?`}
				consequence="We stop reading your plan and claims. Search is locked until you link a plan again."
				confirmLabel="Unlink"
				action={unlinkInsurance}
				successMessage="Your insurance is unlinked."
				failureMessage="Couldn’t unlink your insurance."
			/>
		</ListGroup>
	);
}

function LinkedPlanRow({ link }) {
	const { width, fontScale } = useWindowDimensions();
	const isNarrow = width / fontScale < MIN_WIDTH_WITH_BADGE;
	const badgeProps = STATUS_BADGES[link.hasActiveCoverage ? link.status : 'ended'];

	return (
		<ListRow
			accessible
			title={link.planName ?? link.insurerName}
			subtitle={joinDetails(describeMemberId(link), link.planYear)}
			leading={<IconTile icon="shield-checkmark" />}
			trailing={!isNarrow && <Badge {...badgeProps} />}
		>
			{isNarrow && <Badge {...badgeProps} className="mt-1 self-start" />}
		</ListRow>
	);
}
