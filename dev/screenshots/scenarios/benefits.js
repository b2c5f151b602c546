const { test } = require('../fixtures');

async function openBenefits(app, username) {
	await app.launchLinked({ username });
	await app.press(/Benefits/, 'tab');
}

test('Benefits', async ({ app }) => {
	await openBenefits(app);
	await app.waitForText('Check and edit');
	await app.capture('benefits');

	await app.press(/Show all/);
	await app.capture('benefits-all-rules', { scrollTo: 'Show fewer' });

	await app.setOffline(true);
	await app.capture('benefits-offline', { scrollTo: 'Connect to update' });
});

test('Benefits: loading and timeout', async ({ app }) => {
	await app.delayRoute(/^\/benefits$/);
	await openBenefits(app);
	await app.capture('benefits-loading');

	await app.waitForText('This is taking too long');
	await app.capture('benefits-timeout');
});

test('Benefits: insurer outage', async ({ app }) => {
	await openBenefits(app, 'outage');
	await app.waitForText('Add the missing amounts');
	await app.capture('benefits-outage');
});

test('Benefits: expired link', async ({ app }) => {
	await openBenefits(app, 'expired');
	await app.waitForText('Relink to see your benefits');
	await app.capture('benefits-expired');
});

test('Check your benefits: amounts', async ({ app, page }) => {
	await openBenefits(app, 'family');
	await app.press('Check and edit');
	await page.getByLabel('Paid out of pocket so far, You', { exact: true }).fill('$1,860');
	await app.press('Save');
	await page.getByRole('dialog').waitFor({ state: 'detached' });
	await app.capture('benefits-family');

	await app.press('Check and edit');
	await app.capture('benefits-sheet');

	await page.getByLabel('Deductible met so far, Your family').fill('1,50');
	await app.press('Save');
	await app.capture('benefits-sheet-invalid');

	await app.press('Close');
	await app.capture('benefits-sheet-discard');
});

test('Check your benefits: rules', async ({ app }) => {
	await openBenefits(app);
	await app.press('Check and edit');
	await app.press(/Copays and coinsurance/);
	await app.capture('benefits-sheet-rules');

	await app.press(/MRI, CT and PET/);
	await app.capture('benefits-rule');
});
