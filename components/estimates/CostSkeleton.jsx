import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';

/** The placeholder of a card with an amount, a bar and `rowCount` figures. */
export function CostSkeleton({ rowCount, style }) {
	return (
		<Card className="gap-3.5" style={style}>
			<Skeleton className="w-1/2" />
			<Skeleton className="h-9 w-3/5" />
			<Skeleton className="h-2" />
			{Array.from({ length: rowCount }, (_, index) => (
				<View key={index} className="flex-row justify-between">
					<Skeleton className={index % 2 === 0 ? 'w-2/5' : 'w-1/2'} />
					<Skeleton className="w-1/5" />
				</View>
			))}
		</Card>
	);
}
