import { View } from 'react-native';

import { MapIllustration } from '@/components/brand/MapIllustration';
import { PricePin } from '@/components/map/PricePin';

const OUTER_PINS = [
	{ label: '$1,010', position: { left: '8%', top: '14%' } },
	{ label: '$680', position: { right: '10%', top: '20%' } },
	{ label: '$568', position: { left: '15%', bottom: '12%' } },
];

/** A drawn map with example prices. It takes the height that the screen has left. */
export function WelcomeIllustration({ isCompact }) {
	const outerPins = isCompact ? [] : OUTER_PINS;

	return (
		<View
			aria-hidden
			className="min-h-20 grow items-center justify-center overflow-hidden rounded-2xl"
		>
			<MapIllustration />
			{outerPins.map(({ label, position }) => (
				<View key={label} className="absolute" style={position}>
					<PricePin label={label} />
				</View>
			))}
			<View className="scale-125">
				<PricePin label="You pay $430" isSelected />
			</View>
		</View>
	);
}
