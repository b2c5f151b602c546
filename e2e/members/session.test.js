import { act, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { router } from 'expo-router';

import { openTab } from '@/e2e/support/account';
import {
	launchLinked,
	launchSignedOut,
	launchUnlinked,
	openRoute,
	restartApp,
} from '@/e2e/support/launchApp';
import { pressControl } from '@/tests/pressControl';

test('Facebook signs in too', async () => {
	await launchSignedOut();

	await pressControl('Continue with Facebook');
	await pressControl('Account');

	expect(await screen.findByText('Signed in with Facebook')).toBeVisible();
});

test('a member without a plan can sign out', async () => {
	await launchUnlinked();

	await pressControl('Account');
	await pressControl('Sign out');

	expect(await screen.findByText('Continue with Google')).toBeVisible();
});

test('signing out revokes the session on the server', async () => {
	const { adapters } = await launchLinked();
	const headers = {
		Authorization: `Bearer ${await adapters.secureStorage.getItem('sessionToken')}`,
	};
	const fetchLink = () => axios.get(`${adapters.apiUrl}/links/current`, { headers });

	await openTab('Account');
	await pressControl('Sign out');

	await waitFor(() => expect(fetchLink()).rejects.toMatchObject({ status: 401 }));
});

test('a session that the server revoked returns to Welcome with the reason', async () => {
	const { adapters } = await launchLinked();
	await adapters.secureStorage.setItem('sessionToken', 'revoked');

	await restartApp(adapters);

	expect(await screen.findByText('Your session expired.')).toBeVisible();
});

test('a launch offline shows Home and the stored benefits', async () => {
	const { adapters } = await launchLinked();
	await screen.findByText('$500 left');

	adapters.setOnline(false);
	await restartApp(adapters);
	await screen.findByText('Find care');
	await openTab('Benefits');

	expect(await screen.findByText('may be out of date')).toBeVisible();
	expect(screen.getByText('$500 left')).toBeVisible();
});

test('an unknown route leads back to Home', async () => {
	await launchLinked();

	openRoute('/unknown');
	await pressControl('Go to start');

	expect(await screen.findByText('Find care')).toBeVisible();
});

test('an unknown route leads back to Welcome when signed out', async () => {
	await launchSignedOut();

	openRoute('/unknown');
	await pressControl('Go to start');

	expect(await screen.findByText('Continue with Google')).toBeVisible();
});

test('a deep link opens above Home', async () => {
	const { adapters } = await launchLinked();
	await restartApp(adapters, '/privacy');
	await screen.findByText('On your phone');

	act(() => router.back());

	expect(await screen.findByText('Find care')).toBeVisible();
});

test('a deep link to a member’s screen opens Welcome when signed out', async () => {
	const { adapters } = await launchSignedOut();

	await restartApp(adapters, '/providers/1');

	expect(await screen.findByText('Continue with Google')).toBeVisible();
});
