import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/context/AdaptersContext';
import { useCurrentPlace } from '@/hooks/search/useCurrentPlace';
import { cn } from '@/lib/cn';

const DENIED_HINT = 'Location access is off. Type a place below, or tap above to allow access.';
const FAILED_HINT = 'We couldn’t find your location. Try again, or type a place below.';

/** After a denial the row looks disabled, but a press asks again or opens Settings. */
export function CurrentLocationRow({ isSelected, isPositionUnknown, onLocate }) {
	const { openSettings } = useAdapters();
	const { permission, isLocating, hasFailed, locate } = useCurrentPlace();
	const isDenied = permission?.status === 'denied';
	const isUnavailable = isDenied || hasFailed || (isPositionUnknown && !isSelected);
	const isInUse = isSelected && !isUnavailable;

	async function handlePress() {
		if (isDenied && !permission.canAskAgain) {
			await openSettings();
			return;
		}
		const place = await locate({ canAskAgain: true });
		if (place) {
			onLocate(place);
		}
	}

	return (
		<>
			<ListGroup>
				<ListRow
					title="Use my location"
					tone="link"
					aria-selected={isInUse}
					aria-busy={isLocating}
					leading={<IconTile icon="navigate" />}
					trailing={
						isLocating ? <ActivityIndicator /> : isInUse && <Icon name="checkmark" color="link" />
					}
					className={cn(isDenied && 'opacity-40')}
					onPress={handlePress}
				/>
			</ListGroup>
			{isUnavailable && (
				<Text variant="note" aria-live="polite">
					{isDenied ? DENIED_HINT : FAILED_HINT}
				</Text>
			)}
		</>
	);
}
