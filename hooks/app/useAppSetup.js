import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { configureClient } from '@/api/client';
import { FONTS } from '@/constants/fonts';
import { useAdapters } from '@/context/AdaptersContext';
import { restoreColorScheme, useColorSchemeStore } from '@/stores/colorScheme';
import { markLinkExpired, refreshLink } from '@/stores/linkActions';
import { expireSession, restoreSession, useSessionStore } from '@/stores/session';

const API_ERROR_HANDLERS = {
	session_expired: expireSession,
	link_expired: markLinkExpired,
	link_changed: refreshLink,
	link_required: refreshLink,
};

function subscribeToForeground(listener) {
	const subscription = AppState.addEventListener('change', (state) =>
		listener(state !== 'background'),
	);
	return () => subscription.remove();
}

/** Connects the adapters and restores stored state. Returns whether the first screen can render. */
export function useAppSetup() {
	const { apiUrl, secureStorage, setColorScheme, subscribeToNetwork } = useAdapters();
	const [areFontsLoaded, fontError] = useFonts(FONTS);
	const isRestored = useSessionStore((state) => state.isRestored);
	const preference = useColorSchemeStore((state) => state.preference);

	useEffect(() => {
		configureClient(apiUrl, API_ERROR_HANDLERS);
		onlineManager.setEventListener(subscribeToNetwork);
		focusManager.setEventListener(subscribeToForeground);
		restoreColorScheme();
		restoreSession(secureStorage);
	}, [apiUrl, secureStorage, subscribeToNetwork]);

	useEffect(() => {
		setColorScheme(preference === 'system' ? 'unspecified' : preference);
	}, [preference, setColorScheme]);

	return isRestored && (areFontsLoaded || fontError !== null);
}
