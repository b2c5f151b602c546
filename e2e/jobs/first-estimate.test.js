import { screen } from '@testing-library/react-native';

import { launchSignedOut, signInWithGoogle } from '@/e2e/support/launchApp';
import { findFigure } from '@/e2e/support/providers';
import { chooseLocation, pressControl, searchFor } from '@/e2e/support/search';

test('a new member goes from Welcome to their own cost for an MRI near 78701', async () => {
	const { user } = await launchSignedOut();

	await signInWithGoogle(user);
	await pressControl(user, /Larkspur Health/);
	const usernameField = await screen.findByLabelText('Insurer username');
	await user.type(usernameField, 'standard', { submitEditing: true });
	await user.press(await screen.findByRole('button', { name: 'Start searching', disabled: false }));
	await chooseLocation(user, '78701');
	await searchFor(user, 'MRI');
	await pressControl(user, /Barton Creek Radiology/);

	expect(await findFigure('Average price')).toHaveTextContent(/\$1,200\.00/);
	expect(await findFigure('Your estimated cost')).toHaveTextContent('$680.00');
	expect(await findFigure('Estimated plan payment')).toHaveTextContent(/\$520\.00/);
});
