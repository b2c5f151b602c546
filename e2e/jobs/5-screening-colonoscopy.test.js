import { screen } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findFigure } from '@/e2e/support/providers';
import { findProviderCards, pressControl, searchFor } from '@/e2e/support/search';

test('a screening colonoscopy costs $0 under its condition, beside the cost of a diagnostic one', async () => {
	const { user } = await launchLinked();
	await searchFor(user, 'screening colonoscopy');
	const [firstCard] = await findProviderCards();

	await user.press(firstCard);
	await pressControl(user, 'How we got this number');

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$0.00');
	expect(screen.getByText(/^Free as a routine screening/)).toBeOnTheScreen();
	expect(screen.getByText(/^If it’s diagnostic: \$[1-9][\d,]+\.\d\d$/)).toBeOnTheScreen();
});
