import { ScrollView, useWindowDimensions, View } from 'react-native';

import { OVERLAY_SHADOW } from '@/constants/shadows';

const MARGIN = 12;
const GAP = 8;
const NEXT_CARD_VISIBLE_WIDTH = 20;

/** The cards of the providers at one pin. With several, the edge of the next one shows. */
export function PinCards({ rows, renderCard }) {
	const { width } = useWindowDimensions();
	const cardWidth = width - 2 * MARGIN - (rows.length > 1 ? NEXT_CARD_VISIBLE_WIDTH : 0);

	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			decelerationRate="fast"
			snapToInterval={cardWidth + GAP}
			contentContainerStyle={{ gap: GAP, paddingHorizontal: MARGIN, alignItems: 'flex-end' }}
		>
			{rows.map((row) => (
				<View
					key={row.id}
					className="my-4 rounded-[15px] bg-border p-px"
					style={[OVERLAY_SHADOW, { width: cardWidth }]}
				>
					{renderCard(row)}
				</View>
			))}
		</ScrollView>
	);
}
