import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';

import { confirmAccountAction, openTab } from '@/e2e/support/account';
import { launchLinked, restartApp } from '@/e2e/support/launchApp';
import { findProviderCards, pressControl, searchFor } from '@/e2e/support/search';

test('Change plan replaces the benefits', async () => {
	const { user } = await launchLinked({ username: 'unmet' });
	await openTab(user, 'Account');

	await pressControl(user, 'Change plan');
	await pressControl(user, /Deductible \$700/, 'radio');
	await pressControl(user, 'This is my plan');
	await openTab(user, 'Home');

	expect(await screen.findByText('$700 left')).toBeVisible();
});

test('a cancelled relink leaves the plan linked', async () => {
	const { user, adapters } = await launchLinked();
	await openTab(user, 'Account');
	await pressControl(user, 'Relink insurance');
	await pressControl(user, 'Alder Mutual');
	await screen.findByLabelText('Insurer username');

	await pressControl(user, 'Close');
	await restartApp(adapters);
	await searchFor(user, 'MRI');

	expect(await findProviderCards()).not.toHaveLength(0);
});

test('Unlink returns to Link Insurance', async () => {
	const { user } = await launchLinked();

	await confirmAccountAction(user, 'Unlink insurance', 'Unlink');

	expect(await screen.findByText(/^Search unlocks once your plan is linked/)).toBeVisible();
});

test('Clear recent searches empties the list on Home', async () => {
	const { user } = await launchLinked();
	await searchFor(user, 'MRI');
	await findProviderCards();
	act(() => router.back());

	await confirmAccountAction(user, 'Clear recent searches', 'Clear');
	await openTab(user, 'Home');

	expect(await screen.findByText("No searches yet — try 'MRI'.")).toBeVisible();
});

test('Appearance survives a restart', async () => {
	const { user, adapters } = await launchLinked();
	await openTab(user, 'Account');
	await pressControl(user, /Appearance/);
	await pressControl(user, 'Dark', 'radio');

	await restartApp(adapters);
	await screen.findByText('Find care');

	expect(adapters.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('Download my data opens a file that holds the member’s plan', async () => {
	const { user, adapters } = await launchLinked();
	await openTab(user, 'Account');

	await pressControl(user, 'Download my data');
	await pressControl(user, 'Prepare my file');
	await pressControl(user, 'Download');
	await waitFor(() => expect(adapters.openUrl).toHaveBeenCalled());

	const { data } = await axios.get(adapters.openUrl.mock.lastCall[0], { responseType: 'text' });
	expect(data).toContain('Larkspur Silver PPO');
});
