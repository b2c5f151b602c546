import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

const CARD_OPACITIES = [1, 0.8, 0.6, 0.4, 0.2];

export function ResultsSkeleton() {
	return (
		<View className="flex-1 overflow-hidden px-4">
			<SkeletonGroup label="Loading providers">
				{CARD_OPACITIES.map((opacity) => (
					<Card key={opacity} className="flex-row gap-6 py-4" style={{ opacity }}>
						<View className="flex-1 gap-3">
							<Skeleton className="h-4 w-5/6" />
							<Skeleton className="w-1/2" />
							<Skeleton className="w-2/5" />
							<Skeleton className="w-3/4" />
						</View>
						<Skeleton className="h-8 w-20" />
					</Card>
				))}
			</SkeletonGroup>
		</View>
	);
}
