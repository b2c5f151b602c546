const { setInsurerFault } = require('../../testMembers');
const { test } = require('../fixtures');

const LOCATION_CHIP = / · \d+ mi/;

async function addRecentSearch(app, term, kind) {
	await app.searchFor(term, kind);
	await app.waitForText('Compare');
	await app.page.goBack();
}

test('Home', async ({ app }) => {
	const { client, grant } = await app.launchLinked();
	await app.waitForText('Deductible');
	await app.capture('home-first-use');

	await addRecentSearch(app, 'Cardiology', 'Specialty');
	await addRecentSearch(app, 'Knee MRI, no contrast');
	await app.capture('home');

	await app.setOffline(true);
	await app.capture('home-offline');

	await setInsurerFault(grant, 'rejected');
	await client.get('/benefits?refresh=true', { validateStatus: null });
	await app.setOffline(false);
	await app.page.reload();
	await app.waitForText('Your insurance link expired.');
	await app.capture('home-expired');
});

test('Search entry', async ({ app, page }) => {
	await app.launchLinked();
	await app.press('Search for care');
	await app.capture('search-categories');

	await app.press('Lab tests');
	await app.waitForText(/blood count/i);
	await app.capture('search-category');

	await page.getByRole('searchbox').fill('MR');
	await app.waitForText('MRI');
	await app.capture('search-suggestions');

	await app.press('Doctor', 'radio');
	await page.getByRole('searchbox').fill('');
	await app.capture('search-doctor');

	await page.getByRole('searchbox').fill('ba');
	await app.waitForText(/Austin, TX/);
	await app.capture('search-doctor-suggestions');
});

test('Search entry problems', async ({ app, page }) => {
	await app.launchLinked();
	await app.searchFor('M');
	await app.capture('search-too-short');

	await page.getByRole('searchbox').fill('zzyzx');
	await app.waitForText(/No suggestions/);
	await app.capture('search-no-suggestions');

	await app.failRoute(/^\/catalog$/);
	await page.getByRole('searchbox').fill('knee');
	await app.waitForText('Retry');
	await app.capture('search-error');

	await app.delayRoute(/^\/catalog$/);
	await app.press('Specialty', 'radio');
	await app.capture('search-loading');

	await app.setOffline(true);
	await app.capture('search-offline');
});

test('Location', async ({ app, page }) => {
	await app.launchLinked();
	await app.press(LOCATION_CHIP);
	await app.capture('location-current');

	await page.getByLabel('Or type a place').fill('78701');
	await app.waitForText('Austin, TX 78701');
	await app.capture('location-typed');

	await page.getByLabel('Or type a place').fill('00000');
	await app.waitForText('Location not found');
	await app.capture('location-not-found');

	await app.failRoute(/^\/geocode$/, 503, 'geocoder_unavailable');
	await page.getByLabel('Or type a place').fill('1100 Congress Ave, Austin');
	await app.waitForText('Retry');
	await app.capture('location-error');
});

test('Location denied', async ({ app }) => {
	await app.launchLinked({ isLocationDenied: true });
	await app.press('Search MRI');
	await app.waitForText(/Location access is off/);
	await app.capture('location-denied');
});
