import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { InsurerLogin } from '@/components/link/InsurerLogin';

function closeLogin() {
	if (router.canGoBack()) {
		router.back();
	} else {
		router.replace('/link');
	}
}

export default function InsurerLoginScreen() {
	const { insurerId } = useLocalSearchParams();
	const [attemptCount, setAttemptCount] = useState(0);

	return (
		<InsurerLogin
			key={attemptCount}
			insurerId={insurerId}
			onLinked={(link) => router.replace(link.planId ? '/link/success' : '/link/plan')}
			onRetry={() => setAttemptCount(attemptCount + 1)}
			onClose={closeLogin}
		/>
	);
}
