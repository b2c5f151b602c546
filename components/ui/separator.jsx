import { View } from 'react-native';

import { cn } from '@/lib/cn';

export function Separator({ className }) {
	return <View className={cn('h-px bg-border', className)} />;
}
