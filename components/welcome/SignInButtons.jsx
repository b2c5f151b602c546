import { useMutation } from '@tanstack/react-query';

import { Button } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { FacebookMark, GoogleMark } from '@/components/welcome/ProviderMarks';
import { SIGN_IN_PROVIDER_NAMES } from '@/constants/signInProviders';
import { useAdapters } from '@/context/AdaptersContext';
import { describeFailure } from '@/lib/failureText';
import { signIn } from '@/stores/session';

const MARKS = { google: <GoogleMark />, facebook: <FacebookMark /> };

function describeSignInFailure(error) {
	return error.code === 'too_many_requests'
		? `Couldn’t sign in. ${describeFailure(error)}`
		: "Couldn't sign in — check connection.";
}

export function SignInButtons() {
	const { requestProviderToken } = useAdapters();
	const {
		mutate,
		isPending,
		variables: activeProvider,
	} = useMutation({
		async mutationFn(provider) {
			const providerToken = await requestProviderToken(provider);
			if (providerToken !== null) {
				await signIn(provider, providerToken);
			}
		},
		onError: (error) => showToast(describeSignInFailure(error), 'error'),
	});

	return Object.entries(SIGN_IN_PROVIDER_NAMES).map(([provider, name]) => (
		<Button
			key={provider}
			label={`Continue with ${name}`}
			variant="outline"
			leading={MARKS[provider]}
			isLoading={isPending && provider === activeProvider}
			disabled={isPending && provider !== activeProvider}
			onPress={() => mutate(provider)}
		/>
	));
}
