import { View } from 'react-native';

import { Input } from '@/components/ui/input';
import { Text } from '@/components/ui/text';

/** A labelled input. Other props, `icon` and `error` among them, go to Input. */
export function TextField({ label, hint, ...props }) {
	return (
		<View className="mt-1 gap-2">
			<Text variant="rowTitle">{label}</Text>
			<Input aria-label={label} {...props} />
			{hint ? <Text variant="note">{hint}</Text> : null}
		</View>
	);
}
