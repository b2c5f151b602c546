import '../global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '@/api/queryClient';
import { RootStack } from '@/components/app/RootStack';
import { ToastHost } from '@/components/ui/toast';
import { useAppSetup } from '@/hooks/app/useAppSetup';
import { useLiveUpdates } from '@/hooks/app/useLiveUpdates';
import { useNavigationTheme } from '@/hooks/app/useNavigationTheme';

export { RenderErrorScreen as ErrorBoundary } from '@/components/app/RenderErrorScreen';

// Puts Home beneath a screen that a deep link opens, so that the screen has a Back button.
export const unstable_settings = { anchor: '(tabs)' };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
	const isReady = useAppSetup();
	const navigationTheme = useNavigationTheme();
	useLiveUpdates();

	useEffect(() => {
		if (isReady) {
			SplashScreen.hide();
		}
	}, [isReady]);

	if (!isReady) {
		return null;
	}
	return (
		<GestureHandlerRootView>
			<QueryClientProvider client={queryClient}>
				<ThemeProvider value={navigationTheme}>
					<RootStack />
					<StatusBar />
					<ToastHost />
				</ThemeProvider>
			</QueryClientProvider>
		</GestureHandlerRootView>
	);
}
