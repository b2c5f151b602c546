const { test } = require('../fixtures');
const { openProvider, restartAtTab } = require('../providerSteps');

const OTHER_PLAN_ID = '99901TX0010002-05';
const SAVED_PROVIDER = /^Barton Creek Radiology/;

async function bookmarkProviders(app) {
	await openProvider(app, 'knee MRI', 'Lakeside Imaging');
	await app.press('Bookmark');
	await app.page.goBack();
	await app.waitForText('Filters');
	await app.press('Bookmark');
	await app.press(SAVED_PROVIDER);
	await app.waitForText('Reviews');
	await app.press('Bookmark');
	await restartAtTab(app, 'Bookmarks');
}

test('Bookmarks: empty', async ({ app }) => {
	await app.launchLinked();
	await app.press(/Bookmarks/, 'tab');
	await app.capture('bookmarks-empty');
});

test('Bookmarks: swipe to delete', async ({ app, page }) => {
	await app.launchLinked();
	await bookmarkProviders(app);
	await app.capture('bookmarks');

	const row = page.getByText('Lakeside Imaging');
	const { y } = await row.boundingBox();
	await page.mouse.move(300, y);
	await page.mouse.down();
	await page.mouse.move(200, y, { steps: 10 });
	await app.capture('bookmarks-swipe');

	await page.mouse.move(60, y, { steps: 10 });
	await page.mouse.up();
	await row.waitFor({ state: 'detached' });
	await app.capture('bookmarks-undo');
});

test('Bookmarks: offline', async ({ app, page }) => {
	await app.launchLinked();
	await bookmarkProviders(app);
	await app.setOffline(true);
	await app.capture('bookmarks-offline');

	await app.press(SAVED_PROVIDER);
	await app.capture('snapshot-provider');

	await page.goBack();
	await app.press(/^Knee MRI, no contrast/);
	await app.capture('snapshot-search');
});

test('Bookmarks: from another plan', async ({ app }) => {
	const { client } = await app.launchLinked();
	await bookmarkProviders(app);
	await client.patch('/links/current', { planId: OTHER_PLAN_ID });
	await restartAtTab(app, 'Bookmarks');
	await app.waitForText('From another plan');
	await app.capture('bookmarks-other-plan');

	await app.setOffline(true);
	await app.press(SAVED_PROVIDER);
	await app.capture('snapshot-other-plan');
});

test('Bookmarks: a provider who left the network', async ({ app }) => {
	await app.launchLinked();
	await bookmarkProviders(app);
	await app.failRoute(/^\/providers\//, 404, 'provider_not_found');
	await app.press(SAVED_PROVIDER);
	await app.waitForText('Not in your network');
	await app.capture('provider-left-network');
});
