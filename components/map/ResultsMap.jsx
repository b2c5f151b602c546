import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';

import { PinCards } from '@/components/map/PinCards';
import { PricePin } from '@/components/map/PricePin';
import { Button } from '@/components/ui/button';
import { StaleBadge } from '@/components/ui/stale-badge';
import { showToast } from '@/components/ui/toast';
import { PIN_SHADOW } from '@/constants/shadows';
import { useAdapters } from '@/context/AdaptersContext';
import { formatNumber, joinDetails } from '@/lib/format';
import { buildPins } from '@/lib/mapPins';
import { getRegion } from '@/lib/mapRegion';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const CARD_AREA_HEIGHT = 150;

function buildOriginMarker({ lat, lng, locationLabel }) {
	const content = (
		<View className="h-10 w-10 items-center justify-center">
			<View className="absolute h-10 w-10 rounded-full bg-link opacity-20" />
			<View className="h-[18px] w-[18px] rounded-full border-[3px] border-primary-foreground bg-primary" />
		</View>
	);
	return { id: 'origin', lat, lng, label: locationLabel, anchor: CENTER_ANCHOR, content };
}

function buildPinMarker({ id, lat, lng, rows, label, isLowPrice }, isSelected) {
	return {
		id,
		lat,
		lng,
		isSelected,
		label: `Map pin: ${label}, ${rows[0].street}`,
		anchor: CENTER_ANCHOR,
		content: <PricePin label={label} isSelected={isSelected} isLowPrice={isLowPrice} />,
	};
}

export function ResultsMap({ search, results, bottomInset, renderCard }) {
	const { Map } = useAdapters();
	const [selectedId, setSelectedId] = useState(null);
	const pins = buildPins(results.rows);
	const selectedPin = pins.find(({ id }) => id === selectedId) ?? pins[0];
	const markers = [
		buildOriginMarker(search),
		...pins.map((pin) => buildPinMarker(pin, pin === selectedPin)),
	];

	function selectMarker(id) {
		if (id !== 'origin') {
			selectionAsync();
			setSelectedId(id);
		}
	}

	return (
		<View className="flex-1">
			<Map
				initialRegion={getRegion(markers)}
				markers={markers}
				bottomInset={CARD_AREA_HEIGHT + bottomInset}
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
