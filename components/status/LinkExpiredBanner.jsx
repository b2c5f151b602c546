import { router } from 'expo-router';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { getLoginHref } from '@/lib/link/insurerLogin';
import { useLink } from '@/stores/link';

/** Renders nothing unless the link has expired. Relink opens the same insurer's login. */
export function LinkExpiredBanner({ message = 'Relink to search again.', className }) {
	const link = useLink();

	if (link?.status !== 'expired') {
		return null;
	}
	const openLogin = () => router.push(getLoginHref(link.insurerId));

	return (
		<Banner
			icon="alert-circle"
			title="Your insurance link expired."
			message={message}
			action={<Button label="Relink" size="small" onPress={openLogin} />}
			className={className}
		/>
	);
}
