import { screen } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { chooseLocation, findProviderCards, pressControl, searchFor } from '@/e2e/support/search';

test('with no providers within 5 miles, "Expand radius" searches again at 10 miles', async () => {
	const { user } = await launchLinked();
	await chooseLocation(user, '78701', '5 mi');
	await searchFor(user, 'rheumatology', 'Specialty');
	await screen.findByText('No in-network providers within 5 miles.');

	await pressControl(user, 'Expand radius');

	expect(await findProviderCards()).toHaveLength(2);
	expect(screen.getByText('Austin, TX 78701 · 10 miles')).toBeOnTheScreen();
});
