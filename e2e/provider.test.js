import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { launchLinked, openRoute, restartApp } from '@/e2e/support/launchApp';
import { findFigure, openKneeMri } from '@/e2e/support/providers';
import { findProviderCards, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

const REVIEW_LABEL = /^\d out of 5 stars$/;

async function readStoredText() {
	const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
	return entries.map(([, value]) => value).join('\n');
}

test('Provider Detail shows ten reviews, and ten more after "More"', async () => {
	await launchLinked();
	await openKneeMri();
	expect(await screen.findAllByLabelText(REVIEW_LABEL)).toHaveLength(10);

	await pressControl('More');

	await waitFor(() => expect(screen.getAllByLabelText(REVIEW_LABEL).length).toBe(20));
});

test('a bookmarked search opens its providers after a cold start offline', async () => {
	const { adapters } = await launchLinked();
	await searchFor('knee MRI');
	await findProviderCards();
	await pressControl('Bookmark');
	adapters.setOnline(false);
	await restartApp(adapters);

	await pressControl('Bookmarks, 1 saved');
	await pressControl(/^Knee MRI, no contrast/);
	await pressControl(/Barton Creek Radiology/);

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$680.00');
});

test('signing out leaves a bookmark’s estimate on the phone, and no benefit figure', async () => {
	await launchLinked();
	await openKneeMri();
	await pressControl('Bookmark');

	openRoute('/account');
	await pressControl('Sign out');
	await screen.findByText('Continue with Google');

	const storedText = await readStoredText();
	expect(storedText).toContain('"yourCost":"680.00"');
	expect(storedText).not.toMatch(/deductible|copay|coinsurance/i);
});
