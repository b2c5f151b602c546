import { screen, userEvent } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';

test('a slow press opens a tab', async () => {
	await launchLinked();

	await userEvent.longPress(screen.getByText('Account'), { duration: 700 });

	expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});
