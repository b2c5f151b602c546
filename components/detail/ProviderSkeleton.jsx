import { View } from 'react-native';

import { CostSkeleton } from '@/components/estimates/CostSkeleton';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

const ACTION_COUNT = 4;

export function ProviderSkeleton() {
	return (
		<SkeletonGroup label="Loading provider">
			<Skeleton className="h-6 w-3/4" />
			<Skeleton className="h-4 w-1/2" />
			<View className="flex-row gap-2">
				{Array.from({ length: ACTION_COUNT }, (_, index) => (
					<Skeleton key={index} className="h-[62px] flex-1 rounded-xl bg-card" />
				))}
			</View>
			<CostSkeleton rowCount={5} />
			<Skeleton className="h-40 rounded-xl bg-card" />
		</SkeletonGroup>
	);
}
