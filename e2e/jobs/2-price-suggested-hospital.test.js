import { screen, userEvent } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findFigure } from '@/e2e/support/providers';
import { searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

test('an MRI priced at a hospital found by name leads to the cheaper choice', async () => {
	await launchLinked();
	await searchFor('Capitol General', 'Doctor');
	await pressControl(/Capitol General Hospital/);

	await pressControl(/^All \d+ services$/);
	await userEvent.type(await screen.findByRole('searchbox'), 'knee mri');
	await pressControl(/^Knee MRI, no contrast/);

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$1,010.00');

	await pressControl(/Save \$580 at Lakeside Imaging/);

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$430.00');
});
