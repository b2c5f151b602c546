import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Renders nothing while online. `message` says what being offline means for the screen. */
export function OfflineBanner({ message = 'Connect to the internet to search.', className }) {
	const isOnline = useIsOnline();

	if (isOnline) {
		return null;
	}
	return (
		<Banner icon="cloud-offline" title="You’re offline." message={message} className={className} />
	);
}
