const { test } = require('../fixtures');

async function openAccount(app) {
	await app.launchLinked();
	await app.press(/Account/, 'tab');
}

test('Account and its confirmations', async ({ app }) => {
	await openAccount(app);
	await app.capture('account');

	await app.press(/Unlink insurance/);
	await app.capture('account-unlink');
	await app.press('Cancel');

	await app.page.getByRole('alertdialog').waitFor({ state: 'detached' });
	await app.press('Delete account');
	await app.capture('account-delete');

	await app.failRoute(/^\/account$/);
	await app.press('Delete account');
	await app.waitForText(/Couldn’t delete/);
	await app.capture('account-delete-failure');
});

test('Account before linking', async ({ app }) => {
	await app.launchUnlinked();
	await app.press('Account');
	await app.capture('account-unlinked');
});

test('Appearance', async ({ app }) => {
	await openAccount(app);
	await app.press(/Appearance/);
	await app.capture('account-appearance');

	await app.press(/Dark/, 'radio');
	await app.press('Close');
	await app.capture('account-always-dark');
});

test('Download my data', async ({ app }) => {
	await openAccount(app);
	await app.press(/Download my data/);
	await app.capture('account-export');

	await app.failRoute(/^\/account\/exports$/);
	await app.press('Prepare my file');
	await app.waitForText('Retry');
	await app.capture('account-export-failure');
});

test('expired session', async ({ app, page }) => {
	await app.launchLinked();
	await app.failRoute(/^\/links\/current$/, 401, 'session_expired');
	await page.reload();
	await app.waitForText('Your session expired.');
	await app.capture('session-expired');
});

test('unknown route', async ({ app, page }) => {
	await app.launchSignedOut();
	await page.goto('/unknown');
	await app.waitForText('Go to start');
	await app.capture('not-found');
});

test('render error', async ({ app, page }) => {
	await page.route('**/insurers?*', (route) =>
		route.fulfill({ json: { items: [{ id: 'invalid' }] } }),
	);
	await app.launchUnlinked();
	await app.waitForText('Try again');
	// The development bundle covers the screen with its own error overlay.
	await page.addStyleTag({ content: 'body > :not(#root) { display: none !important }' });
	await app.capture('render-error');
});
