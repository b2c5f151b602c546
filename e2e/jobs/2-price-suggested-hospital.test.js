import { screen } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findFigure } from '@/e2e/support/providers';
import { pressControl, searchFor } from '@/e2e/support/search';

test('an MRI priced at a hospital found by name leads to the cheaper choice', async () => {
	const { user } = await launchLinked();
	await searchFor(user, 'Capitol General', 'Doctor');
	await pressControl(user, /Capitol General Hospital/);

	await pressControl(user, /^All \d+ services$/);
	await user.type(await screen.findByRole('searchbox'), 'knee mri');
	await pressControl(user, /^Knee MRI, no contrast/);

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$1,010.00');

	await pressControl(user, /Save \$580 at Lakeside Imaging/);

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$430.00');
});
