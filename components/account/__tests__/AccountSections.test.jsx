import { screen, userEvent } from '@testing-library/react-native';

import { sendRequest } from '@/api/client';
import { AccountSections } from '@/components/account/AccountSections';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError, signInLinkedUser, stubApi } from '@/tests/stubApi';

jest.mock('@/api/client');

// A dialog's button follows the row of the same name.
const pressButton = (name) => userEvent.press(screen.getAllByRole('button', { name }).at(-1));

async function renderAccount(replies = {}) {
	await signInLinkedUser();
	stubApi(replies);
	renderWithProviders(<AccountSections />);
	await screen.findByText('Sample Member');
}

test('shows the sign-in provider and the plan', async () => {
	await renderAccount();

	expect(screen.getByText('Signed in with Google')).toBeVisible();
	expect(screen.getByText('Member ID •••• 4821 · 2027')).toBeVisible();
});

test('deletes nothing when the confirmation is cancelled', async () => {
	await renderAccount();

	await pressButton('Delete account');
	await pressButton('Cancel');

	expect(sendRequest).not.toHaveBeenCalled();
});

test('says when a deletion fails', async () => {
	await renderAccount({ 'DELETE /account': buildApiError(503, 'service_unavailable') });

	await pressButton('Delete account');
	await pressButton('Delete account');

	expect(await screen.findByText(/^Couldn’t delete your account/)).toBeOnTheScreen();
});

test('offers Retry when an export fails', async () => {
	await renderAccount({
		'POST /account/exports': { id: 'export-1', status: 'pending' },
		'GET /account/exports/export-1': { id: 'export-1', status: 'failed' },
	});

	await pressButton('Download my data');
	await pressButton('Prepare my file');

	expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
});
