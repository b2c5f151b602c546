import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

/** Replaces the app after a render error. `retry` mounts the app again. */
export function RenderErrorScreen({ retry }) {
	// An error during launch would otherwise stay behind the splash screen.
	useEffect(() => {
		SplashScreen.hide();
	}, []);

	return (
		<Screen variant="full">
			<EmptyState
				icon="alert-circle-outline"
				title="Something went wrong"
				message="Forecost couldn’t show this screen. Everything you saved is still here."
			>
				<Button label="Try again" onPress={retry} />
			</EmptyState>
		</Screen>
	);
}
