import { screen } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findProviderCards, pressControl, searchFor } from '@/e2e/support/search';

test('a Spanish-speaking cardiologist who takes new patients shows the cost of a first visit', async () => {
	const { user } = await launchLinked();
	await searchFor(user, 'heart doctor', 'Specialty');
	await pressControl(user, 'Filters');
	await pressControl(user, 'Accepting new patients', 'switch');
	await pressControl(user, 'Language');
	await pressControl(user, 'Spanish', 'radio');
	await pressControl(user, 'Show results');

	const [nearestCard] = await findProviderCards();
	await user.press(nearestCard);

	const [firstVisit] = await screen.findAllByRole('button', { name: /New patient visit/ });
	expect(firstVisit).toHaveTextContent(/\$\d+\.\d\d/);
	expect(screen.getByText(/Spanish/)).toBeOnTheScreen();
	expect(screen.getByText('Accepting new patients')).toBeOnTheScreen();
});
