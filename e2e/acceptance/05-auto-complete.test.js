import { screen, userEvent } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { openSearchEntry } from '@/e2e/support/search';

test('"MR" suggests MRI, and "M" alone suggests nothing', async () => {
	await launchLinked();
	const field = await openSearchEntry();

	await userEvent.type(field, 'MR');
	expect(await screen.findByRole('button', { name: /^MRI · / })).toBeOnTheScreen();

	await userEvent.type(field, '{Backspace}');
	expect(field).toHaveDisplayValue('M');
	expect(screen.queryByRole('button', { name: /MRI/ })).not.toBeOnTheScreen();
});
