import * as Progress from '@rn-primitives/progress';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';

const MIN_PROGRESS_PERCENT = 8;

/** Shows whose page the member is typing into. `url` is null while no page is shown. */
export function LoginToolbar({ url, progress, onClose }) {
	const percent = Math.max(Math.round(progress * 100), MIN_PROGRESS_PERCENT);

	return (
		<View className="min-h-[52px] flex-row items-center border-b border-border pl-1 pr-12">
			<IconButton icon="close" label="Close" size={26} onPress={onClose} />
			<View className="flex-1 items-center">
				{url ? <PageAddress url={url} /> : <Text variant="rowTitle">Link insurance</Text>}
			</View>
			{url && percent < 100 ? (
				<Progress.Root
					accessible
					aria-label="Loading page"
					value={percent}
					className="absolute inset-x-0 -bottom-px"
				>
					<View className="h-0.5 bg-primary" style={{ width: `${percent}%` }} />
				</Progress.Root>
			) : null}
		</View>
	);
}

function PageAddress({ url }) {
	const { hostname, protocol } = new URL(url);
	const isSecure = protocol === 'https:';

	return (
		<View
			accessible
			aria-label={`${hostname}, ${isSecure ? 'secure' : 'not secure'}`}
			className="max-w-full flex-row items-center gap-1.5 rounded-full bg-card px-3.5 py-1.5"
		>
			<Icon name={isSecure ? 'lock-closed' : 'lock-open-outline'} size={14} />
			{/* The end of a host name identifies its owner, so a long one is cut at the start. */}
			<Text className="shrink font-medium text-md" numberOfLines={1} ellipsizeMode="head">
				{hostname}
			</Text>
		</View>
	);
}
