import { Redirect, router } from 'expo-router';

import { PlanPicker } from '@/components/link/PlanPicker';
import { showToast } from '@/components/ui/toast';
import { useLink } from '@/stores/link';

export default function PlanPickerScreen() {
	const link = useLink();

	if (!link?.hasActiveCoverage) {
		return <Redirect href="/link" />;
	}

	function handleChosen() {
		if (link.planId === null) {
			router.replace('/link/success');
		} else {
			showToast('Estimates now use this plan.');
			router.dismissTo('/account');
		}
	}

	return <PlanPicker link={link} onChosen={handleChosen} />;
}
