import { Redirect } from 'expo-router';

import { LinkSuccess } from '@/components/link/LinkSuccess';
import { resetStack } from '@/lib/resetStack';
import { useLink } from '@/stores/link';

export default function LinkSuccessScreen() {
	const link = useLink();

	if (!link?.planId) {
		return <Redirect href="/link" />;
	}
	return <LinkSuccess link={link} onDone={() => resetStack('/')} />;
}
