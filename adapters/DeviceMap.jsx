import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { useIsDark } from '@/hooks/useIsDark';
import { useThemeColors } from '@/hooks/useThemeColors';

const MARKER_RENDER_DURATION_MS = 600;

function createMapStyle(colors) {
	const colorRule = (featureType, elementType, colorName) => ({
		featureType,
		elementType,
		stylers: [{ color: colors[colorName] }],
	});

	return [
		colorRule('all', 'geometry', 'map-land'),
		colorRule('all', 'labels.text.fill', 'muted-foreground'),
		colorRule('all', 'labels.text.stroke', 'map-land'),
		colorRule('road', 'geometry', 'map-road'),
		colorRule('poi.park', 'geometry', 'map-park'),
		colorRule('water', 'geometry', 'map-water'),
		// Google's own places include providers that are out of network.
		{ featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
	];
}

/**
 * A Google map of `markers`, each `{ id, lat, lng, label, anchor, content, zIndex }`.
 * It accepts gestures only with `onSelectMarker`. `bottomInset` is the height that an overlay covers.
 */
export function DeviceMap({
	initialRegion,
	markers,
	onSelectMarker,
	onChangeRegion,
	bottomInset = 0,
}) {
	const colors = useThemeColors();
	const isDark = useIsDark();

	return (
		<MapView
			provider={PROVIDER_GOOGLE}
			style={StyleSheet.absoluteFill}
			pointerEvents={onSelectMarker ? 'auto' : 'none'}
			customMapStyle={createMapStyle(colors)}
			initialRegion={initialRegion}
			mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
			onRegionChangeComplete={(region) => onChangeRegion?.(region)}
			moveOnMarkerPress={false}
			pitchEnabled={false}
			rotateEnabled={false}
			toolbarEnabled={false}
		>
			{markers.map((marker) => (
				<BitmapMarker
					key={[marker.id, marker.label, marker.zIndex, isDark].join()}
					marker={marker}
					onPress={() => onSelectMarker?.(marker.id)}
				/>
			))}
		</MapView>
	);
}

// Google Maps redraws a tracked marker on every frame. This one is tracked only while it first
// renders, so a marker whose content changes must also change its label or zIndex.
function BitmapMarker({ marker, onPress }) {
	const [isRendering, setIsRendering] = useState(true);

	useEffect(() => {
		const timer = setTimeout(() => setIsRendering(false), MARKER_RENDER_DURATION_MS);
		return () => clearTimeout(timer);
	}, []);

	return (
		<Marker
			accessibilityLabel={marker.label}
			coordinate={{ latitude: marker.lat, longitude: marker.lng }}
			anchor={marker.anchor}
			zIndex={marker.zIndex}
			tracksViewChanges={isRendering}
			onPress={onPress}
		>
			{/* Android sizes the bitmap by the first native child, which must not be flattened. */}
			<View collapsable={false}>{marker.content}</View>
		</Marker>
	);
}
