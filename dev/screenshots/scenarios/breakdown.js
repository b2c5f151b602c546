const { test } = require('../fixtures');
const { captureLoaded, openBreakdown, openProvider } = require('../providerSteps');

const TIERED_PLAN_ID = '99901TX0010004-01';
const ANY_PROVIDER = /./;

async function captureCardAndBreakdown(app, name) {
	await captureLoaded(app, `provider-${name}`);
	await app.press('How we got this number');
	await app.waitForText('What the price includes');
	await app.capture(`breakdown-${name}`);
}

test('Cost Breakdown', async ({ app }) => {
	await app.launchLinked();
	await openBreakdown(app);
	await app.capture('breakdown');
	await app.capture('breakdown-end', { scrollTo: 'Learn more' });

	await app.press('Learn more');
	await app.capture('breakdown-learn-more');
});

test('What to ask when you call', async ({ app }) => {
	await app.launchLinked();
	await openBreakdown(app);
	await app.press(/^What to ask when you call/);
	await app.capture('breakdown-what-to-ask');
});

for (const { name, username, term, providerName } of [
	{ name: 'capped', username: 'capped' },
	{ name: 'missing-figure', username: 'outage' },
	{ name: 'two-parts', term: 'arthroscopy', providerName: 'Shoal Creek Surgery Center' },
	{ name: 'not-covered', term: 'acupuncture', providerName: ANY_PROVIDER },
]) {
	test(`Cost Breakdown: ${name}`, async ({ app }) => {
		await app.launchLinked({ username });
		await openProvider(app, term, providerName);
		await captureCardAndBreakdown(app, name);
	});
}

test('Cost Breakdown: two network tiers', async ({ app, page }) => {
	const { client } = await app.launchLinked();
	await client.patch('/links/current', { planId: TIERED_PLAN_ID });
	await page.reload();
	await openProvider(app);
	await captureCardAndBreakdown(app, 'two-tiers');
});

test('Cost Breakdown without a response', async ({ app, page }) => {
	await app.launchLinked();
	await openBreakdown(app);
	await app.setOffline(true);
	await app.capture('breakdown-offline');
	await app.setOffline(false);

	await app.delayRoute(/\/quote$/);
	await page.reload();
	await page.getByLabel('Loading cost breakdown').waitFor();
	await app.capture('breakdown-loading');

	await app.failRoute(/\/quote$/);
	await page.reload();
	await app.waitForText('Retry');
	await app.capture('breakdown-error');

	await app.failRoute(/\/quote$/, 401, 'link_expired');
	await app.press('Retry');
	await app.waitForText('Relink');
	await app.capture('breakdown-link-expired');
});

test('Job 5: a screening colonoscopy, and a diagnostic one', async ({ app }) => {
	await app.launchLinked();
	await openBreakdown(app, 'screening colonoscopy', ANY_PROVIDER);
	await app.capture('job-5-screening');

	await app.press(/^If it’s diagnostic/);
	await app.waitForText(/^Toward your deductible/);
	await app.capture('job-5-diagnostic');
});
