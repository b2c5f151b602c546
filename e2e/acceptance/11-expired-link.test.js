import { screen } from '@testing-library/react-native';

import { setInsurerFault } from '@/dev/testMembers';
import { openTab } from '@/e2e/support/account';
import { refreshBenefits } from '@/e2e/support/benefits';
import { launchLinked } from '@/e2e/support/launchApp';
import { finishOnboarding, logInAtInsurer } from '@/e2e/support/onboarding';
import { findProviderCards, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

test('a rejected token shows the relink banner, and blocks search until the member relinks', async () => {
	const { grant } = await launchLinked();

	await setInsurerFault(grant, 'rejected');
	await refreshBenefits();
	await openTab('Home');

	expect(await screen.findByText('Relink to search again.')).toBeVisible();
	expect(screen.getByRole('button', { name: 'Search for care' })).toBeDisabled();

	await pressControl('Relink');
	await logInAtInsurer('standard');
	await finishOnboarding();
	await searchFor('MRI');

	expect(await findProviderCards()).not.toHaveLength(0);
});
