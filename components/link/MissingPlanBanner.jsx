import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';

/** Says why a member who has a `link` has no plan. */
export function MissingPlanBanner({ link }) {
	if (!link.hasActiveCoverage) {
		return (
			<Banner
				icon="calendar"
				title="No active medical plan"
				message={`${link.insurerName} no longer shows coverage for you. Link your current plan below.`}
				className="mt-1"
			/>
		);
	}
	return (
		<Banner
			tone="info"
			title={`${link.insurerName} is linked.`}
			message="Tell us which plan is yours."
			action={<Button label="Choose" size="small" onPress={() => router.push('/link/plan')} />}
			className="mt-1"
		/>
	);
}
