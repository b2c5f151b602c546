import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';

import { confirmAccountAction, openTab } from '@/e2e/support/account';
import { launchLinked, restartApp } from '@/e2e/support/launchApp';
import { findProviderCards, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

test('Change plan replaces the benefits', async () => {
	await launchLinked({ username: 'unmet' });
	await openTab('Account');

	await pressControl('Change plan');
	await pressControl(/Deductible \$700/, 'radio');
	await pressControl('This is my plan');
	await openTab('Home');

	expect(await screen.findByText('$700 left')).toBeVisible();
});

test('a cancelled relink leaves the plan linked', async () => {
	const { adapters } = await launchLinked();
	await openTab('Account');
	await pressControl('Relink insurance');
	await pressControl('Alder Mutual');
	await screen.findByLabelText('Insurer username');

	await pressControl('Close');
	await restartApp(adapters);
	await searchFor('MRI');

	expect(await findProviderCards()).not.toHaveLength(0);
});

test('Unlink returns to Link Insurance', async () => {
	await launchLinked();

	await confirmAccountAction('Unlink insurance', 'Unlink');

	expect(await screen.findByText(/^Search unlocks once your plan is linked/)).toBeVisible();
});

test('Clear recent searches empties the list on Home', async () => {
	await launchLinked();
	await searchFor('MRI');
	await findProviderCards();
	act(() => router.back());

	await confirmAccountAction('Clear recent searches', 'Clear');
	await openTab('Home');

	expect(await screen.findByText("No searches yet — try 'MRI'.")).toBeVisible();
});

test('Appearance survives a restart', async () => {
	const { adapters } = await launchLinked();
	await openTab('Account');
	await pressControl(/Appearance/);
	await pressControl('Dark', 'radio');

	await restartApp(adapters);
	await screen.findByText('Find care');

	expect(adapters.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('Download my data opens a file that holds the member’s plan', async () => {
	const { adapters } = await launchLinked();
	await openTab('Account');

	await pressControl('Download my data');
	await pressControl('Prepare my file');
	await pressControl('Download');
	await waitFor(() => expect(adapters.openUrl).toHaveBeenCalled());

	const { data } = await axios.get(adapters.openUrl.mock.lastCall[0], { responseType: 'text' });
	expect(data).toContain('Larkspur Silver PPO');
});
