import { useState } from 'react';

import { CurrentLocationRow } from '@/components/location/CurrentLocationRow';
import { PlaceList, PlaceLookup } from '@/components/location/PlaceLookup';
import { Button } from '@/components/ui/button';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { RADII_MILES } from '@/constants/search';
import { usePlaces } from '@/hooks/search/usePlaces';
import { isTypedPlace } from '@/lib/search/currentPlace';

const MAX_PLACE_LENGTH = 200;
const RADIUS_OPTIONS = RADII_MILES.map((radius) => ({ value: radius, label: `${radius} mi` }));

/** Edits a SearchArea. With `isPlaceRequired`, the phone's position was needed and is unknown. */
export function LocationSheet({ isOpen, onClose, ...formProps }) {
	return (
		<PageSheet isOpen={isOpen} title="Location" onClose={onClose}>
			<LocationForm {...formProps} />
		</PageSheet>
	);
}

function selectMatch(places = [], chosenPlace) {
	return places.find(({ label }) => label === chosenPlace?.label) ?? places[0] ?? null;
}

function LocationForm({ area, isPlaceRequired = false, onSubmit }) {
	const [text, setText] = useState('');
	const [chosenPlace, setChosenPlace] = useState(area.place);
	const [radiusMiles, setRadiusMiles] = useState(area.radiusMiles);
	const lookup = usePlaces(text.trim());

	const hasText = text.trim() !== '';
	const place = hasText ? selectMatch(lookup.places, chosenPlace) : chosenPlace;
	const isIncomplete = place === null && (hasText || isPlaceRequired);

	function chooseCurrentPlace(currentPlace) {
		setText('');
		setChosenPlace(currentPlace);
	}

	const doneButton = (
		<Button label="Done" disabled={isIncomplete} onPress={() => onSubmit({ place, radiusMiles })} />
	);

	return (
		<PageSheetBody footer={doneButton}>
			<CurrentLocationRow
				isSelected={!isIncomplete && !isTypedPlace(place)}
				isPositionUnknown={isPlaceRequired}
				onLocate={chooseCurrentPlace}
			/>
			<TextField
				label="Or type a place"
				hint="Address, ZIP code, or city and state"
				error={lookup.places?.length === 0 ? 'Location not found' : undefined}
				icon="location-outline"
				placeholder="Near home or work"
				value={text}
				onChangeText={setText}
				onSubmitEditing={lookup.flush}
				maxLength={MAX_PLACE_LENGTH}
				autoCapitalize="words"
				autoComplete="street-address"
				autoCorrect={false}
				enterKeyHint="search"
			/>
			{hasText && <PlaceLookup lookup={lookup} selectedPlace={place} onSelect={setChosenPlace} />}
			{!hasText && isTypedPlace(place) && (
				<PlaceList places={[place]} selectedPlace={place} onSelect={setChosenPlace} />
			)}
			<SectionHeading title="Distance" />
			<SegmentedControl
				label="Distance"
				options={RADIUS_OPTIONS}
				value={radiusMiles}
				onChange={setRadiusMiles}
			/>
		</PageSheetBody>
	);
}
