import { Stack } from 'expo-router';

import { useStackOptions } from '@/components/ui/stack-header';
import { useHasPlan } from '@/stores/link';
import { useSessionStore } from '@/stores/session';

const NO_HEADER = { headerShown: false };

/** Guards every route. When a guard closes, the router opens the first screen that is allowed. */
export function RootStack() {
	const screenOptions = useStackOptions();
	const isSignedIn = useSessionStore((state) => state.user !== null);
	const hasPlan = useHasPlan();

	return (
		<Stack screenOptions={screenOptions}>
			<Stack.Protected guard={isSignedIn && hasPlan}>
				<Stack.Screen name="(tabs)" options={NO_HEADER} />
				<Stack.Screen name="search" options={{ ...NO_HEADER, animation: 'fade' }} />
				<Stack.Screen name="results" />
				<Stack.Screen name="compare" />
				<Stack.Screen name="providers/[id]/index" />
				<Stack.Screen name="providers/[id]/breakdown" />
				<Stack.Screen name="providers/[id]/services" />
			</Stack.Protected>
			<Stack.Protected guard={isSignedIn}>
				<Stack.Screen name="link/index" />
				<Stack.Screen name="link/login" options={NO_HEADER} />
				<Stack.Screen name="link/plan" />
				<Stack.Screen name="link/success" options={{ ...NO_HEADER, gestureEnabled: false }} />
				<Stack.Screen name="link/account" />
			</Stack.Protected>
			<Stack.Protected guard={!isSignedIn}>
				<Stack.Screen name="(auth)/welcome" options={NO_HEADER} />
			</Stack.Protected>
			<Stack.Screen name="privacy" />
		</Stack>
	);
}
