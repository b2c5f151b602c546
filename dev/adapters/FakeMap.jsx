import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MapIllustration } from '@/components/brand/MapIllustration';
import { getLongitudeRatio } from '@/lib/map/mapRegion';

const formatFraction = (fraction) => `${fraction * 100}%`;

/** Widens `region` to the aspect ratio of `layout`, as a real map does. */
function fitRegion(region, { width, height }) {
	const deltaRatio = width / height / getLongitudeRatio(region.latitude);
	const longitudeDelta = Math.max(region.longitudeDelta, region.latitudeDelta * deltaRatio);
	return { ...region, longitudeDelta, latitudeDelta: longitudeDelta / deltaRatio };
}

function getMarkerStyle({ lat, lng, anchor, zIndex }, region) {
	return {
		position: 'absolute',
		left: formatFraction(0.5 + (lng - region.longitude) / region.longitudeDelta),
		top: formatFraction(0.5 - (lat - region.latitude) / region.latitudeDelta),
		transform: [
			{ translateX: formatFraction(-anchor.x) },
			{ translateY: formatFraction(-anchor.y) },
		],
		zIndex,
	};
}

/** Stands in for DeviceMap: the markers at their true relative positions, over a drawing. */
export function FakeMap({
	initialRegion,
	markers,
	onSelectMarker,
	onChangeRegion,
	bottomInset = 0,
}) {
	const [region, setRegion] = useState(initialRegion);

	function handleLayout({ nativeEvent: { layout } }) {
		// A screen that is covered by another has no size in the browser.
		if (layout.height > 0) {
			const fittedRegion = fitRegion(initialRegion, layout);
			setRegion(fittedRegion);
			onChangeRegion?.(fittedRegion);
		}
	}

	return (
		<View style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}>
			<MapIllustration />
			<View style={{ flex: 1, marginBottom: bottomInset }} onLayout={handleLayout}>
				{markers.map((marker) => (
					<Pressable
						key={marker.id}
						role={onSelectMarker ? 'button' : 'img'}
						aria-label={marker.label}
						style={getMarkerStyle(marker, region)}
						onPress={() => onSelectMarker?.(marker.id)}
					>
						{marker.content}
					</Pressable>
				))}
			</View>
		</View>
	);
}
