import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/format';

const STAR_VALUES = [1, 2, 3, 4, 5];

export function ReviewRow({ review }) {
	return (
		<View className="gap-1 px-4 py-3">
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<View
					accessible
					role="img"
					aria-label={`${review.stars} out of 5 stars`}
					className="flex-row gap-px"
				>
					{STAR_VALUES.map((value) => (
						<Icon
							key={value}
							name={value <= review.stars ? 'star' : 'star-outline'}
							size={13}
							color="star"
						/>
					))}
				</View>
				<Text variant="note">{formatDate(review.date)}</Text>
			</View>
			{review.text ? <Text>{review.text}</Text> : null}
		</View>
	);
}
