import { screen } from '@testing-library/react-native';

import { launchSignedOut, openRoute, signInWithGoogle } from '@/e2e/support/launchApp';

test('after signing in on a fresh install, Link Insurance appears and search is locked', async () => {
	await launchSignedOut();

	await signInWithGoogle();
	await screen.findByText('Link your insurance');
	openRoute('/search');

	expect(screen.getByText(/^Search unlocks once your plan is linked/)).toBeVisible();
	expect(screen).toHavePathname('/link');
});
