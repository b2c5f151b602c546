import { screen } from '@testing-library/react-native';

import { launchUnlinked } from '@/e2e/support/launchApp';
import { finishOnboarding, linkLarkspur } from '@/e2e/support/onboarding';

test('linking shows the plan name and the masked member ID, and then Home opens', async () => {
	await launchUnlinked();

	await linkLarkspur('standard');

	expect(await screen.findByText('Larkspur Silver PPO')).toBeVisible();
	expect(screen.getByText('•••• 4821')).toBeVisible();

	await finishOnboarding();

	expect(screen.getByRole('button', { name: 'Search for care' })).toBeEnabled();
});
