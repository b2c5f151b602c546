import { act, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';

import { DeviceMap } from '@/adapters/DeviceMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

function buildMarker(id, overrides) {
	return { id, lat: 30, lng: -97, label: id, zIndex: 1, content: <Text>{id}</Text>, ...overrides };
}

const getMapView = () => screen.UNSAFE_getByType('MapView');

test('reports the ID of a pressed marker', () => {
	const onSelectMarker = jest.fn();
	render(<DeviceMap markers={[buildMarker('first')]} onSelectMarker={onSelectMarker} />);

	screen.getByLabelText('first').props.onPress();

	expect(onSelectMarker).toHaveBeenCalledWith('first');
});

test('wraps the content of a marker in one native view', () => {
	render(<DeviceMap markers={[buildMarker('first')]} />);

	const { children } = screen.getByLabelText('first');

	expect(children.map((child) => child.props.collapsable)).toEqual([false]);
});

test('replaces every marker when one changes', () => {
	render(<DeviceMap markers={[buildMarker('first'), buildMarker('second')]} />);
	const unchangedMarker = screen.getByLabelText('second');

	screen.rerender(
		<DeviceMap markers={[buildMarker('first', { zIndex: 2 }), buildMarker('second')]} />,
	);

	expect(unchangedMarker).not.toBeOnTheScreen();
});

test('keeps the markers when none changes', () => {
	render(<DeviceMap markers={[buildMarker('first')]} />);
	const marker = screen.getByLabelText('first');

	screen.rerender(<DeviceMap markers={[buildMarker('first')]} />);

	expect(marker).toBeOnTheScreen();
});

test('pads a map that is not ready only on iOS', () => {
	render(<DeviceMap markers={[]} bottomInset={150} />);

	expect(getMapView().props.mapPadding?.bottom).toBe(Platform.select({ ios: 150 }));
});

test('pads a map that is ready', () => {
	render(<DeviceMap markers={[]} bottomInset={150} />);

	act(() => getMapView().props.onMapReady());

	expect(getMapView().props.mapPadding.bottom).toBe(150);
});

test('takes no touches without onSelectMarker', () => {
	render(<DeviceMap markers={[]} />);

	expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});
