import { screen, userEvent } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findFigure } from '@/e2e/support/providers';
import { findProviderCards, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

test('a screening colonoscopy costs $0 under its condition, beside the cost of a diagnostic one', async () => {
	await launchLinked();
	await searchFor('screening colonoscopy');
	const [firstCard] = await findProviderCards();

	await userEvent.press(firstCard);
	await pressControl('How we got this number');

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$0.00');
	expect(screen.getByText(/^Free as a routine screening/)).toBeOnTheScreen();
	expect(screen.getByText(/^If it’s diagnostic: \$[1-9][\d,]+\.\d\d$/)).toBeOnTheScreen();
});
