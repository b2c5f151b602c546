import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatCount, formatNumber, formatRating, joinDetails } from '@/lib/format';

/** "★ 4.7 (212)", or "No reviews yet", followed by the optional `detail` text. */
export function Rating({ rating, reviewCount, detail }) {
	if (rating === null) {
		return (
			<Text variant="note" className="shrink">
				{joinDetails('No reviews yet', detail)}
			</Text>
		);
	}

	const summary = `Rated ${formatRating(rating)} out of 5, ${formatCount(reviewCount, 'review')}`;

	return (
		<View
			accessible
			aria-label={joinDetails(summary, detail)}
			className="shrink flex-row items-center gap-1"
		>
			<Icon name="star" size={13} color="star" />
			<Text variant="note" className="shrink">
				<Text variant="span" className="font-semibold text-foreground">
					{formatRating(rating)}
				</Text>{' '}
				{joinDetails(`(${formatNumber(reviewCount)})`, detail)}
			</Text>
		</View>
	);
}
