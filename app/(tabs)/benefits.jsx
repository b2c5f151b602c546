import { useState } from 'react';

import { BenefitsContent } from '@/components/benefits/BenefitsContent';
import { BenefitsPlaceholder } from '@/components/benefits/BenefitsPlaceholder';
import { BenefitsSheet } from '@/components/benefits/BenefitsSheet';
import { CompactPlanCard } from '@/components/link/PlanCard';
import { LinkExpiredBanner } from '@/components/status/LinkExpiredBanner';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Screen } from '@/components/ui/screen';
import { TextLink } from '@/components/ui/text-link';
import { showToast } from '@/components/ui/toast';
import { useBenefits, useRefreshBenefits } from '@/hooks/benefits/useBenefits';
import { describeFailure } from '@/lib/failureText';
import { useLink } from '@/stores/link';

const reportFailedRefresh = (error) =>
	showToast(`Couldn’t refresh. ${describeFailure(error)}`, 'error');

export default function BenefitsScreen() {
	const link = useLink();
	const query = useBenefits();
	const { benefits, isStale } = query;
	const refresh = useRefreshBenefits();
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const openSheet = () => setIsSheetOpen(true);
	const canEdit = benefits !== null && link?.status === 'linked';

	return (
		<Screen
			variant="tab"
			title="Benefits"
			action={canEdit && <TextLink label="Check and edit" onPress={openSheet} />}
			onRefresh={() => refresh.mutateAsync().catch(reportFailedRefresh)}
		>
			<OfflineBanner message="Connect to update your benefits." />
			<LinkExpiredBanner message="Relink to update." />
			{link && <CompactPlanCard link={link} />}
			{benefits ? (
				<BenefitsContent
					benefits={benefits}
					isStale={isStale}
					onEdit={canEdit ? openSheet : null}
				/>
			) : (
				<BenefitsPlaceholder query={query} />
			)}
			<BenefitsSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
		</Screen>
	);
}
