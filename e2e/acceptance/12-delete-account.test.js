import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { confirmAccountAction, openTab } from '@/e2e/support/account';
import { launchLinked, signInWithGoogle } from '@/e2e/support/launchApp';
import { finishOnboarding, linkLarkspur } from '@/e2e/support/onboarding';
import { openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/tests/pressControl';

test('deleting the account returns to Welcome, and no search or bookmark comes back', async () => {
	await launchLinked();
	await openKneeMri();
	await pressControl('Bookmark');
	act(() => router.dismissAll());
	await screen.findByRole('button', { name: 'Bookmarks, 1 saved' });

	await confirmAccountAction('Delete account');
	await screen.findByText('Your account was deleted.');

	expect(screen.getByText('Know your cost before you book.')).toBeVisible();
	expect(await AsyncStorage.getAllKeys()).toEqual([]);

	await signInWithGoogle();
	await linkLarkspur('standard');
	await finishOnboarding();

	expect(screen.getByText("No searches yet — try 'MRI'.")).toBeVisible();
	await openTab('Bookmarks');
	expect(screen.getByText('Nothing saved yet.')).toBeVisible();
});
