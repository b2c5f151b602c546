import { screen } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { chooseLocation, findProviderCards, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

test('with no providers within 5 miles, "Expand radius" searches again at 10 miles', async () => {
	await launchLinked();
	await chooseLocation('78701', '5 mi');
	await searchFor('rheumatology', 'Specialty');
	await screen.findByText('No in-network providers within 5 miles.');

	await pressControl('Expand radius');

	expect(await findProviderCards()).toHaveLength(2);
	expect(screen.getByText('Austin, TX 78701 · 10 miles')).toBeOnTheScreen();
});
