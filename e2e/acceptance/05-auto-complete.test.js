import { screen } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { openSearchEntry } from '@/e2e/support/search';

test('"MR" suggests MRI, and "M" alone suggests nothing', async () => {
	const { user } = await launchLinked();
	const field = await openSearchEntry(user);

	await user.type(field, 'MR');
	expect(await screen.findByRole('button', { name: /^MRI · / })).toBeOnTheScreen();

	await user.type(field, '{Backspace}');
	expect(field).toHaveDisplayValue('M');
	expect(screen.queryByRole('button', { name: /MRI/ })).not.toBeOnTheScreen();
});
