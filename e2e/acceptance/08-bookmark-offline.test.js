import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchLinked, restartApp } from '@/e2e/support/launchApp';
import { findFigure, openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/tests/pressControl';

test('a bookmark shows its cost figures after a cold start offline, and a swipe deletes it', async () => {
	const { adapters } = await launchLinked();
	await openKneeMri();
	await pressControl('Bookmark');
	adapters.setOnline(false);
	await restartApp(adapters);

	await pressControl('Bookmarks, 1 saved');
	await pressControl(/Barton Creek Radiology/);

	expect(await screen.findByText(/^Showing what you saved on/)).toBeOnTheScreen();
	expect(await findFigure('Your estimated cost')).toHaveTextContent('$680.00');
	expect(await findFigure('Remaining deductible')).toHaveTextContent(/\$500\.00/);
	expect(await findFigure('Estimated plan payment')).toHaveTextContent(/\$520\.00/);

	act(() => router.back());
	fireEvent(await screen.findByText('Barton Creek Radiology'), 'swipeableOpen');

	expect(await screen.findByText('Nothing saved yet.')).toBeOnTheScreen();
});
