import { LinkExpiredBanner } from '@/components/status/LinkExpiredBanner';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLink } from '@/stores/link';

/** Says why there is no fresh data: no connection, an expired link or a failed request. */
export function UnavailableBanner({ message, onRetry }) {
	const isOnline = useIsOnline();
	const link = useLink();

	if (!isOnline) {
		return <OfflineBanner message={message} />;
	}
	if (link?.status === 'expired') {
		return <LinkExpiredBanner message={message} />;
	}
	return (
		<Banner
			icon="alert-circle"
			title="Couldn’t refresh."
			message={message}
			action={<Button label="Retry" size="small" onPress={() => onRetry()} />}
		/>
	);
}
