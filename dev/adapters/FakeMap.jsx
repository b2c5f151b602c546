import { Pressable, StyleSheet, View } from 'react-native';

import { MapIllustration } from '@/components/brand/MapIllustration';

const formatFraction = (fraction) => `${fraction * 100}%`;

function getMarkerStyle({ lat, lng, anchor, isSelected }, region) {
	return {
		position: 'absolute',
		left: formatFraction(0.5 + (lng - region.longitude) / region.longitudeDelta),
		top: formatFraction(0.5 - (lat - region.latitude) / region.latitudeDelta),
		transform: [
			{ translateX: formatFraction(-anchor.x) },
			{ translateY: formatFraction(-anchor.y) },
		],
		zIndex: isSelected ? 1 : 0,
	};
}

/** Stands in for DeviceMap: the markers at their true relative positions, over a drawing. */
export function FakeMap({ initialRegion, markers, onSelectMarker, bottomInset = 0 }) {
	return (
		<View style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}>
			<MapIllustration />
			<View style={{ flex: 1, marginBottom: bottomInset }}>
				{markers.map((marker) => (
					<Pressable
						key={marker.id}
						role={onSelectMarker ? 'button' : 'img'}
						aria-label={marker.label}
						style={getMarkerStyle(marker, initialRegion)}
						onPress={() => onSelectMarker?.(marker.id)}
					>
						{marker.content}
					</Pressable>
				))}
			</View>
		</View>
	);
}
