const { test } = require('../fixtures');

const PROVIDERS_ROUTE = /^\/providers$/;
const TIERED_PLAN_ID = '99901TX0010004-01';

async function openMriResults(app, options) {
	await app.launchLinked(options);
	await app.searchFor('MRI');
	await app.waitForText('Knee');
}

test('Results list', async ({ app, page }) => {
	await openMriResults(app);
	await app.capture('results');

	await app.press('Sort: Cost');
	await app.capture('results-sort');

	await app.press('Sort: Cost');
	await page.getByTestId('provider-card').first().hover();
	await page.mouse.wheel(0, 10_000);
	await app.capture('results-no-price', { scrollTo: 'Change location or distance' });
});

test('Results map', async ({ app, page }) => {
	await openMriResults(app);
	await app.press('Map');
	await app.capture('results-map');

	await app.press('Sort: Cost');
	await app.press('Rating', 'radio');
	await page.getByRole('button', { name: /Map pin: \d+ from/ }).dispatchEvent('click');
	await app.capture('results-map-shared-address');
});

test('Results snapshot', async ({ app, page }) => {
	await openMriResults(app);
	await app.press('Bookmark');
	await page.goto('/');
	await app.waitForText('Recent searches');
	await app.setOffline(true);
	await app.waitForText('You’re offline.');
	await app.press(/^MRI/);
	await app.waitForText(/Showing what you saved/);
	await app.capture('results-snapshot');
});

test('Results failures', async ({ app }) => {
	await app.launchLinked();
	await app.delayRoute(PROVIDERS_ROUTE);
	await app.searchFor('Knee MRI, no contrast');
	await app.waitForText('Compare');
	await app.capture('results-loading');

	await app.waitForText('This is taking too long');
	await app.capture('results-timeout');

	await app.failRoute(PROVIDERS_ROUTE);
	await app.press('Retry');
	await app.waitForText('Something went wrong');
	await app.capture('results-error');

	await app.setOffline(true);
	await app.press('Retry');
	await app.waitForText('No connection');
	await app.capture('results-offline');
});

test('Results without providers', async ({ app, page }) => {
	await app.launchLinked({ isLocationDenied: true });
	await app.searchFor('Oncology', 'Specialty');
	await page.getByLabel('Or type a place').fill('Marfa, TX');
	await app.press('5 mi', 'radio');
	await app.press('Done');
	await app.waitForText('Expand radius');
	await app.capture('results-empty');

	for (const radiusMiles of [10, 25, 50]) {
		await app.press('Expand radius');
		await app.waitForText(`No in-network providers within ${radiusMiles} miles.`);
	}
	await app.capture('results-empty-largest-radius');
});

test('Results without a match', async ({ app, page }) => {
	await app.launchLinked();
	await app.searchFor('knee thing');
	await app.waitForText('Edit search');
	await app.capture('results-no-match');

	await page.goBack();
	await app.searchFor('Dr. Zzyzx', 'Doctor');
	await app.waitForText('Edit search');
	await app.capture('results-no-doctor');
});

test('Results with one cost', async ({ app, page }) => {
	await app.launchLinked();
	await app.searchFor('screening colonoscopy');
	await app.waitForText('See the diagnostic cost');
	await app.capture('results-screening');

	await page.goBack();
	await app.searchFor('physical therapy');
	await app.waitForText(/at every provider/);
	await app.capture('results-copay');
});

test('Results during an insurer outage', async ({ app }) => {
	await openMriResults(app, { username: 'outage' });
	await app.capture('results-missing-figure');
});

test('Results with two amounts', async ({ app, page }) => {
	const { client } = await app.launchLinked();
	await client.patch('/links/current', { planId: TIERED_PLAN_ID });
	await page.reload();
	await app.searchFor('office visit');
	await app.waitForText(/second tier/);
	await app.capture('results-two-amounts');
});

test('Results that are not covered', async ({ app }) => {
	await app.launchLinked();
	await app.searchFor('acupuncture');
	await app.waitForText('Not covered');
	await app.capture('results-not-covered');
});
