import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withRepeat,
	withTiming,
} from 'react-native-reanimated';

import { ListGroup } from '@/components/ui/list-group';
import { cn } from '@/lib/cn';

const PULSE_DURATION_MS = 900;
const PULSE_MIN_OPACITY = 0.55;

/** Pulses the Skeleton blocks inside it, and announces them as one element named `label`. */
export function SkeletonGroup({ label, className, children }) {
	const isMotionReduced = useReducedMotion();
	const opacity = useSharedValue(1);
	const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

	useEffect(() => {
		if (!isMotionReduced) {
			const fade = withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS });
			opacity.set(withRepeat(fade, -1, true));
		}
	}, [isMotionReduced, opacity]);

	return (
		<Animated.View accessible role="progressbar" aria-label={label} aria-busy style={style}>
			<View className={cn('gap-3', className)}>{children}</View>
		</Animated.View>
	);
}

/** One placeholder block, sized by `className`. */
export function Skeleton({ className }) {
	return <View className={cn('h-3 rounded-md bg-track', className)} />;
}

/** The placeholder of a ListGroup. */
export function ListSkeleton({ label, rowCount = 4 }) {
	return (
		<SkeletonGroup label={label}>
			<ListGroup>
				{Array.from({ length: rowCount }, (_, index) => (
					<View key={index} className="flex-row items-center gap-2.5 px-4 py-2.5">
						<Skeleton className="h-9 w-9 rounded-lg" />
						<View className="flex-1 gap-2">
							<Skeleton className={index % 2 === 0 ? 'w-3/5' : 'w-4/5'} />
							<Skeleton className="h-2.5 w-2/5" />
						</View>
					</View>
				))}
			</ListGroup>
		</SkeletonGroup>
	);
}
