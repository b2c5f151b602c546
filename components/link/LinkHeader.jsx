import { router } from 'expo-router';

import { StackHeader } from '@/components/ui/stack-header';
import { TextLink } from '@/components/ui/text-link';
import { useHasPlan } from '@/stores/link';

/** Offers Account in the header while there is no plan, and so no tab bar. */
export function LinkHeader() {
	const hasPlan = useHasPlan();
	const accountLink = (
		<TextLink label="Account" className="px-4 py-2" onPress={() => router.push('/link/account')} />
	);

	return <StackHeader actions={hasPlan ? null : accountLink} />;
}
