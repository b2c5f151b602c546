import { screen, userEvent } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findProviderCards, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

test('a Spanish-speaking cardiologist who takes new patients shows the cost of a first visit', async () => {
	await launchLinked();
	await searchFor('heart doctor', 'Specialty');
	await pressControl('Filters');
	await pressControl('Accepting new patients', 'switch');
	await pressControl('Language');
	await pressControl('Spanish', 'radio');
	await pressControl('Show results');

	const [nearestCard] = await findProviderCards();
	await userEvent.press(nearestCard);

	const [firstVisit] = await screen.findAllByRole('button', { name: /New patient visit/ });
	expect(firstVisit).toHaveTextContent(/\$\d+\.\d\d/);
	expect(screen.getByText(/Spanish/)).toBeOnTheScreen();
	expect(screen.getByText('Accepting new patients')).toBeOnTheScreen();
});
