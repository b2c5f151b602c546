import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { PinCards } from '@/components/map/PinCards';
import { DotPin, PricePin } from '@/components/map/PricePin';
import { Button } from '@/components/ui/button';
import { StaleBadge } from '@/components/ui/stale-badge';
import { showToast } from '@/components/ui/toast';
import { PIN_SHADOW } from '@/constants/shadows';
import { useAdapters } from '@/context/AdaptersContext';
import { formatNumber, joinDetails } from '@/lib/format';
import { buildPins, selectLabelledPins } from '@/lib/map/mapPins';
import { getRegion } from '@/lib/map/mapRegion';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CARD_AREA_HEIGHT = 150;
// The map opens on the best-ranked pins, because a whole radius is too dense to read.
const FRAMED_PIN_COUNT = 6;

function buildOriginMarker({ lat, lng, locationLabel }) {
	const content = (
		<View className="h-10 w-10 items-center justify-center">
			<View className="absolute h-10 w-10 rounded-full bg-link opacity-20" />
			<View className="h-[18px] w-[18px] rounded-full border-[3px] border-primary-foreground bg-primary" />
		</View>
	);
	return { id: 'origin', lat, lng, label: locationLabel, anchor: CENTER_ANCHOR, content };
}

function buildPinMarker({ id, lat, lng, rows, label, isLowPrice }, { isSelected, isLabelled }) {
	const marker = {
		id,
		lat,
		lng,
		label: `Map pin: ${label}, ${rows[0].street}`,
		anchor: CENTER_ANCHOR,
	};

	if (!isLabelled) {
		return { ...marker, zIndex: 1, content: <DotPin isLowPrice={isLowPrice} /> };
	}
	const content = <PricePin label={label} isSelected={isSelected} isLowPrice={isLowPrice} />;
	return { ...marker, zIndex: isSelected ? 3 : 2, content };
}

export function ResultsMap({ search, results, bottomInset, renderCard }) {
	const { Map } = useAdapters();
	const { width } = useWindowDimensions();
	const pins = buildPins(results.rows, search.kind);
	const [initialRegion] = useState(() => getRegion([search, ...pins.slice(0, FRAMED_PIN_COUNT)]));
	const [region, setRegion] = useState(initialRegion);
	const [selectedId, setSelectedId] = useState(null);

	const selectedPin = pins.find(({ id }) => id === selectedId) ?? pins[0];
	const labelledPins = selectLabelledPins([selectedPin, ...pins], region, width);
	const pinMarkers = pins.map((pin) =>
		buildPinMarker(pin, {
			isSelected: pin === selectedPin,
			isLabelled: labelledPins.includes(pin),
		}),
	);

	function selectMarker(id) {
		if (id !== 'origin') {
			selectionAsync();
			setSelectedId(id);
		}
	}

	return (
		<View className="flex-1">
			<Map
				initialRegion={initialRegion}
				markers={[buildOriginMarker(search), ...pinMarkers]}
				bottomInset={CARD_AREA_HEIGHT + bottomInset}
				onChangeRegion={setRegion}
				onSelectMarker={selectMarker}
			/>
			<View className="absolute top-3 items-center gap-2 self-center">
				{results.isStale && <StaleBadge />}
				{results.isCurrent && results.query.hasNextPage && <MorePinsButton results={results} />}
			</View>
			<View className="absolute inset-x-0" style={{ bottom: bottomInset }}>
				<PinCards key={selectedPin.id} rows={selectedPin.rows} renderCard={renderCard} />
			</View>
		</View>
	);
}

function MorePinsButton({ results: { rows, summary, query } }) {
	async function loadNextPage() {
		const { isError } = await query.fetchNextPage();
		if (isError) {
			showToast('Couldn’t load more providers. Try again.', 'error');
		}
	}

	return (
		<Button
			label={joinDetails(`${rows.length} of ${formatNumber(summary.totalCount)}`, 'Show more')}
			variant="secondary"
			size="small"
			className="rounded-full"
			style={PIN_SHADOW}
			isLoading={query.isFetchingNextPage}
			onPress={loadNextPage}
		/>
	);
}
