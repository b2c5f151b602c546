import { useState } from 'react';
import { View } from 'react-native';

import { CostSkeleton } from '@/components/estimates/CostSkeleton';
import { PlannerTotal } from '@/components/planner/PlannerTotal';
import { UnavailableBanner } from '@/components/status/UnavailableBanner';
import { SkeletonGroup } from '@/components/ui/skeleton';

/** The total, or what replaces it while no `estimate` matches the items. */
export function TotalSection({ estimate, isLive, isStale, onRetry }) {
	// The skeleton takes the total's height, so that a stepper below stays under the finger.
	const [height, setHeight] = useState();

	if (estimate) {
		return (
			<View className="gap-3" onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
				<PlannerTotal estimate={estimate} isStale={isStale || !isLive} />
			</View>
		);
	}
	if (isLive) {
		return (
			<SkeletonGroup label="Loading your total">
				<CostSkeleton rowCount={1} style={{ minHeight: height }} />
			</SkeletonGroup>
		);
	}
	return (
		<UnavailableBanner message="Your list is saved, but we can’t total it now." onRetry={onRetry} />
	);
}
