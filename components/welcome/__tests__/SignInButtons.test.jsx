import { screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { sendRequest } from '@/api/client';
import { SignInButtons } from '@/components/welcome/SignInButtons';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError, stubApi } from '@/tests/stubApi';

jest.mock('@/api/client');

const FAILURE_MESSAGE = "Couldn't sign in — check connection.";

async function signInWithToken(providerToken) {
	const { adapters } = renderWithProviders(<SignInButtons />);
	adapters.requestProviderToken.mockResolvedValue(providerToken);
	await userEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));
}

test('cancelling does nothing', async () => {
	await signInWithToken(null);
	await screen.findByRole('button', { name: 'Continue with Google', busy: false });

	expect(sendRequest).not.toHaveBeenCalled();
	expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test.each([
	['a network failure', new ApiError('offline')],
	['a refusal', buildApiError(401, 'sign_in_refused')],
])('%s shows the failure toast', async (_, error) => {
	stubApi({ 'POST /auth/google': error });

	await signInWithToken('id-token');

	expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
});

test('a rate limit says to wait', async () => {
	stubApi({ 'POST /auth/google': buildApiError(429, 'too_many_requests') });

	await signInWithToken('id-token');

	expect(await screen.findByText(/Wait a minute/)).toBeOnTheScreen();
});
