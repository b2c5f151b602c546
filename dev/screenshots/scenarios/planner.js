const { test } = require('../fixtures');
const { captureLoaded, openProvider, restartAtTab } = require('../providerSteps');

async function openFromPlanner(app, term, providerName) {
	await app.press('Add a service');
	await app.press(/^Search for a service/);
	await app.page.getByRole('dialog').waitFor({ state: 'detached' });
	await app.page.getByRole('searchbox').fill(term);
	await app.page.keyboard.press('Enter');
	await app.press(providerName);
}

async function addToPlanner(app) {
	await app.press('How we got this number');
	await app.press('Add to planner');
}

async function planKneeMri(app) {
	await openProvider(app);
	await addToPlanner(app);
	await app.press('View planner');
}

test('Planner: empty', async ({ app }) => {
	await app.launchLinked();
	await openProvider(app);
	await app.press('Bookmark');
	await restartAtTab(app, 'Planner');
	await app.capture('planner-empty');

	await app.press('Add a service');
	await app.capture('planner-add');
});

test('Job 4: plan an MRI, an arthroscopy and eight therapy visits', async ({ app, page }) => {
	await app.launchLinked();
	await planKneeMri(app);
	await openFromPlanner(app, 'arthroscopy', /Shoal Creek Surgery Center/);
	await addToPlanner(app);
	await app.press('View planner');
	await openFromPlanner(app, 'physical therapy', /Zilker Sports Rehab/);
	await addToPlanner(app);
	await page.getByRole('button', { name: /^Increase quantity/ }).click({ clickCount: 7 });
	await app.capture('job-4-quantity');

	await app.press('View planner');
	await app.waitForText('$1,820.00');
	await app.capture('job-4-planner');

	await app.press(/^After Jan 1/, 'radio');
	await app.capture('job-4-after-reset');

	await app.press('Edit');
	await app.capture('planner-edit');
});

test('Planner: offline, loading and failed', async ({ app }) => {
	await app.launchLinked();
	await planKneeMri(app);
	await app.waitForText('Afterwards');
	await app.setOffline(true);
	await app.capture('planner-offline');

	await app.delayRoute(/^\/estimates$/);
	await app.setOffline(false);
	await app.press('Edit');
	await app.press(/^Increase quantity/);
	await app.capture('planner-loading');

	await app.waitForText('Retry');
	await app.press('Done');
	await app.capture('planner-error');
});

test('Planner: an item that cannot be counted', async ({ app }) => {
	await app.launchLinked({ username: 'outage' });
	await planKneeMri(app);
	await openFromPlanner(app, 'physical therapy', /Zilker Sports Rehab/);
	await addToPlanner(app);
	await app.press('View planner');
	await captureLoaded(app, 'planner-not-counted');
});
