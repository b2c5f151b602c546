const { test } = require('../fixtures');

const getLoginPage = (app) => app.page.frameLocator('iframe');

async function openLogin(app) {
	await app.launchUnlinked();
	await app.press(/Larkspur Health/);
	await getLoginPage(app).getByText('Member login').waitFor();
}

async function submitLogin(app, username) {
	await getLoginPage(app).getByLabel('Username').fill(username);
	await getLoginPage(app).getByLabel('Password').fill('test');
	await getLoginPage(app).getByText('Log in and allow').click();
}

test('Welcome', async ({ app }) => {
	await app.launchSignedOut();
	await app.waitForText('Continue with Google');
	await app.capture('welcome');

	await app.failRoute(/^\/auth\//);
	await app.press('Continue with Facebook');
	await app.waitForText(/sign in — check connection/);
	await app.capture('welcome-failure');
});

test('privacy', async ({ app }) => {
	await app.launchSignedOut();
	await app.press('How we protect your data');
	await app.capture('privacy');
	await app.capture('privacy-credits', { scrollTo: 'Plans and codes' });
});

test('list of insurers', async ({ app, page }) => {
	await app.launchUnlinked();
	await app.waitForText('Larkspur Health');
	await app.capture('link');

	await page.getByRole('searchbox').fill('Zenith');
	await app.waitForText('No insurers found');
	await app.capture('link-no-match');

	await app.press('My insurer isn’t listed');
	await app.capture('link-not-listed');
});

test('list of insurers: loading and timeout', async ({ app }) => {
	await app.delayRoute(/^\/insurers$/);
	await app.launchUnlinked();
	await app.waitForText('Link your insurance');
	await app.capture('link-loading');

	await app.waitForText('This is taking too long');
	await app.capture('link-timeout');
});

test('insurer login and success', async ({ app }) => {
	await openLogin(app);
	await app.capture('link-login');

	await submitLogin(app, 'standard');
	await app.page.getByRole('button', { name: 'Start searching', disabled: false }).waitFor();
	await app.capture('link-success');
});

test('insurer login: waiting and failures', async ({ app }) => {
	await openLogin(app);
	await getLoginPage(app).getByText('Don’t allow').click();
	await app.waitForText('Access wasn’t allowed');
	await app.capture('link-denied');

	await app.failRoute(/\/complete$/, 400, 'no_active_coverage');
	await app.press('Retry');
	await submitLogin(app, 'standard');
	await app.waitForText('No active medical plan');
	await app.capture('link-no-coverage');

	await app.delayRoute(/\/complete$/);
	await app.press('Retry');
	await submitLogin(app, 'standard');
	await app.waitForText('Reading your plan');
	await app.capture('link-completing');
});

test('plan picker', async ({ app, page }) => {
	await openLogin(app);
	await submitLogin(app, 'unmatched');
	await app.press(/Silver/, 'radio');
	await app.capture('plan-picker');

	await app.press('My plan isn’t listed');
	await app.capture('plan-not-listed');

	await page.goto('/');
	await app.waitForText('Larkspur Health');
	await app.capture('link-plan-missing');
});
