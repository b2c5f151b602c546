import { Redirect } from 'expo-router';

import { LinkSuccess } from '@/components/link/LinkSuccess';
import { useResetStack } from '@/hooks/useResetStack';
import { useLink } from '@/stores/link';

export default function LinkSuccessScreen() {
	const link = useLink();
	const resetStack = useResetStack();

	if (!link?.planId) {
		return <Redirect href="/link" />;
	}
	return <LinkSuccess link={link} onDone={() => resetStack('(tabs)')} />;
}
