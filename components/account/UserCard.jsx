import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { SIGN_IN_PROVIDER_NAMES } from '@/constants/signInProviders';

function getInitials(displayName) {
	const [first, ...others] = displayName.split(' ').map(([character]) => character);
	return [first, others.at(-1)].join('').toUpperCase();
}

export function UserCard({ user }) {
	return (
		<Card accessible className="flex-row items-center gap-2.5 py-2.5">
			<IconTile label={getInitials(user.displayName)} className="h-11 w-11 rounded-full" />
			<View className="flex-1">
				<Text className="font-medium">{user.displayName}</Text>
				<Text variant="note">Signed in with {SIGN_IN_PROVIDER_NAMES[user.authProvider]}</Text>
			</View>
		</Card>
	);
}
