import { Fragment, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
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
 * Other props go to MapView.
 */
export function DeviceMap({
	initialRegion,
	markers,
	onSelectMarker,
	onChangeRegion,
	bottomInset = 0,
	...props
}) {
	const colors = useThemeColors();
	// Android crashes if the padding is set after layout but before the map is ready.
	const [canSetPadding, setCanSetPadding] = useState(Platform.OS === 'ios');
	const padding = { top: 0, right: 0, bottom: bottomInset, left: 0 };

	return (
		// MapView ignores `pointerEvents` on Android.
		<View style={[StyleSheet.absoluteFill, { pointerEvents: onSelectMarker ? 'auto' : 'none' }]}>
			<MapView
				provider={PROVIDER_GOOGLE}
				style={StyleSheet.absoluteFill}
				customMapStyle={createMapStyle(colors)}
				initialRegion={initialRegion}
				mapPadding={canSetPadding ? padding : undefined}
				onMapReady={() => setCanSetPadding(true)}
				onRegionChangeComplete={(region) => onChangeRegion?.(region)}
				moveOnMarkerPress={false}
				pitchEnabled={false}
				rotateEnabled={false}
				toolbarEnabled={false}
				{...props}
			>
				<Markers markers={markers} onSelect={onSelectMarker} />
			</MapView>
		</View>
	);
}

// On Android, react-native-maps 1.27 overwrites the marker at the index of an inserted one, which
// leaves it on the map (react-native-maps#5977). So any change replaces all the markers.
function Markers({ markers, onSelect }) {
	const isDark = useIsDark();
	const appearances = markers.map(({ id, label, zIndex }) => [id, label, zIndex]);

	return (
		<Fragment key={JSON.stringify([appearances, isDark])}>
			{markers.map((marker) => (
				<BitmapMarker key={marker.id} marker={marker} onPress={() => onSelect?.(marker.id)} />
			))}
		</Fragment>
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
