import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { confirmAccountAction, openTab } from '@/e2e/support/account';
import { launchLinked, signInWithGoogle } from '@/e2e/support/launchApp';
import { finishOnboarding, linkLarkspur } from '@/e2e/support/onboarding';
import { openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/e2e/support/search';

test('deleting the account returns to Welcome, and no search or bookmark comes back', async () => {
	const { user } = await launchLinked();
	await openKneeMri(user);
	await pressControl(user, 'Bookmark');
	act(() => router.dismissAll());
	await screen.findByRole('button', { name: 'Bookmarks, 1 saved' });

	await confirmAccountAction(user, 'Delete account');
	await screen.findByText('Your account was deleted.');

	expect(screen.getByText('Know your cost before you book.')).toBeVisible();
	expect(await AsyncStorage.getAllKeys()).toEqual([]);

	await signInWithGoogle(user);
	await linkLarkspur(user, 'standard');
	await finishOnboarding(user);

	expect(screen.getByText("No searches yet — try 'MRI'.")).toBeVisible();
	await openTab(user, 'Bookmarks');
	expect(screen.getByText('Nothing saved yet.')).toBeVisible();
});
