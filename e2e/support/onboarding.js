import { screen, userEvent } from '@testing-library/react-native';

import { pressControl } from '@/tests/pressControl';

/** Logs in as the test member `username` on the insurer's page, once it is open. */
export async function logInAtInsurer(username) {
	const field = await screen.findByLabelText('Insurer username');
	await userEvent.type(field, username, { submitEditing: true });
}

/** From Link Insurance, logs in at Larkspur Health as the test member `username`. */
export async function linkLarkspur(username) {
	await pressControl('Larkspur Health');
	await logInAtInsurer(username);
}

/** Goes from the link success screen to Home. */
export async function finishOnboarding() {
	await userEvent.press(
		await screen.findByRole('button', { name: 'Start searching', busy: false }),
	);
	await screen.findByText('Find care');
}
