import { LocationSheet } from '@/components/location/LocationSheet';
import { Chip } from '@/components/ui/chip';
import { useCurrentPlace } from '@/hooks/search/useCurrentPlace';
import { joinDetails } from '@/lib/format';
import { CURRENT_LOCATION_LABEL, isTypedPlace } from '@/lib/search/currentPlace';

function getChipContent(place, permission) {
	if (isTypedPlace(place)) {
		return { icon: 'location', label: place.label };
	}
	if (permission?.status === 'denied') {
		return { icon: 'location', label: 'Choose a location' };
	}
	return { icon: 'navigate', label: CURRENT_LOCATION_LABEL };
}

/** The location chip and its sheet. `useStartSearch` supplies the props. */
export function LocationPicker({ area, isLocating, disabled, onOpen, ...sheetProps }) {
	const { permission } = useCurrentPlace();
	const { icon, label } = getChipContent(area.place, permission);

	return (
		<>
			<Chip
				label={isLocating ? 'Finding your location…' : joinDetails(label, `${area.radiusMiles} mi`)}
				icon={icon}
				trailingIcon="chevron-down"
				isSelected
				aria-selected={false}
				accessibilityHint="Changes the location and distance"
				className="max-w-full self-start"
				disabled={disabled}
				onPress={onOpen}
			/>
			<LocationSheet area={area} {...sheetProps} />
		</>
	);
}
