import { useState } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LinkFailure } from '@/components/link/LinkFailure';
import { LoginToolbar } from '@/components/link/LoginToolbar';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { useAdapters } from '@/context/AdaptersContext';
import { useInsurerLogin } from '@/hooks/link/useInsurerLogin';
import { useThemeColors } from '@/hooks/useThemeColors';

/** One login attempt: the insurer's own page, then the wait for the plan, or the failure. */
export function InsurerLogin({ insurerId, onLinked, onRetry, onClose }) {
	const insets = useSafeAreaInsets();
	const login = useInsurerLogin(insurerId, onLinked);
	const [progress, setProgress] = useState(0);
	const isPageVisible = login.attempt && !login.error && !login.hasRedirected;

	return (
		<View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
			<LoginToolbar
				url={isPageVisible ? login.pageUrl : null}
				progress={progress}
				onClose={onClose}
			/>
			{isPageVisible ? (
				<LoginPage login={login} onProgress={setProgress} />
			) : (
				<Screen>
					<LoginStatus login={login} onRetry={onRetry} onClose={onClose} />
				</Screen>
			)}
		</View>
	);
}

function LoginPage({ login, onProgress }) {
	const { LoginView } = useAdapters();
	const insets = useSafeAreaInsets();

	return (
		// The iOS web view avoids the keyboard by itself.
		<KeyboardAvoidingView
			behavior="padding"
			enabled={Platform.OS === 'android'}
			style={{ flex: 1, marginBottom: insets.bottom }}
		>
			<LoginView
				url={login.attempt.url}
				redirectUrl={login.attempt.redirectUrl}
				onUrlChange={login.handleUrlChange}
				onProgress={onProgress}
				onError={login.handlePageError}
			/>
		</KeyboardAvoidingView>
	);
}

function LoginStatus({ login, onRetry, onClose }) {
	const colors = useThemeColors();

	if (login.error) {
		return <LinkFailure error={login.error} onRetry={onRetry} onClose={onClose} />;
	}
	if (login.hasRedirected) {
		return (
			<EmptyState
				icon="shield-checkmark-outline"
				title="Reading your plan"
				message="This takes a few seconds."
			>
				<ActivityIndicator color={colors.link} />
			</EmptyState>
		);
	}
	return (
		<SkeletonGroup label="Opening your insurer’s page" className="gap-4 px-2 pt-10">
			<Skeleton className="mb-4 h-7 w-3/5" />
			<Skeleton className="w-1/4" />
			<Skeleton className="h-12 rounded-xl" />
			<Skeleton className="w-1/4" />
			<Skeleton className="h-12 rounded-xl" />
		</SkeletonGroup>
	);
}
