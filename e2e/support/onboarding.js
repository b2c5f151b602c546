import { screen } from '@testing-library/react-native';

import { pressControl } from '@/e2e/support/search';

/** Logs in as the test member `username` on the insurer's page, once it is open. */
export async function logInAtInsurer(user, username) {
	const field = await screen.findByLabelText('Insurer username');
	await user.type(field, username, { submitEditing: true });
}

/** From Link Insurance, logs in at Larkspur Health as the test member `username`. */
export async function linkLarkspur(user, username) {
	await pressControl(user, 'Larkspur Health');
	await logInAtInsurer(user, username);
}

/** Goes from the link success screen to Home. */
export async function finishOnboarding(user) {
	await user.press(await screen.findByRole('button', { name: 'Start searching', busy: false }));
	await screen.findByText('Find care');
}
