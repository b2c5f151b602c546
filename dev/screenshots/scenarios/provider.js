const { test } = require('../fixtures');
const { captureLoaded, openProvider } = require('../providerSteps');

const PROVIDER_ROUTES = /^\/providers\//;

test('Provider Detail for a service', async ({ app }) => {
	await app.launchLinked();
	await openProvider(app);
	await captureLoaded(app, 'provider');
	await app.capture('provider-services', { scrollTo: 'Your estimated cost here' });
	await app.capture('provider-reviews', { scrollTo: 'Listing updated' });

	await app.press('Share');
	await app.capture('share');
});

test('Provider Detail for a doctor', async ({ app }) => {
	await app.launchLinked();
	await app.searchFor('Elena Nunez', 'Doctor');
	await app.press(/Elena Núñez.*Rated/);
	await captureLoaded(app, 'provider-doctor');
});

for (const [name, providerName] of [
	['provider-no-phone', 'Cherrywood Imaging'],
	['provider-no-reviews', 'Walnut Creek Imaging'],
]) {
	test(`Provider Detail: ${name}`, async ({ app }) => {
		await app.launchLinked();
		await openProvider(app, 'knee MRI', providerName);
		await captureLoaded(app, name);
	});
}

test('Provider Detail without a price', async ({ app, page }) => {
	await app.launchLinked();
	await app.searchFor('knee MRI');
	await page.getByTestId('provider-card').first().hover();
	await page.mouse.wheel(0, 10_000);
	await app.press(/^Del Valle Imaging/);
	await captureLoaded(app, 'provider-no-price');
});

test('Provider Detail without a response', async ({ app, page }) => {
	await app.launchLinked();
	await openProvider(app);

	await app.failRoute(/\/(reviews|services)$/);
	await page.reload();
	await app.waitForText('Couldn’t load reviews.');
	await app.capture('provider-sections-error', { scrollTo: 'Couldn’t load reviews.' });

	await app.delayRoute(PROVIDER_ROUTES);
	await page.reload();
	await page.getByLabel('Loading provider').waitFor();
	await app.capture('provider-loading');
	await app.waitForText('This is taking too long');
	await app.capture('provider-timeout');

	await app.failRoute(PROVIDER_ROUTES, 404, 'provider_not_found');
	await app.press('Retry');
	await app.waitForText('Not in your network');
	await app.capture('provider-not-found');
});

test('Priced services without a response', async ({ app, page }) => {
	await app.launchLinked();
	await openProvider(app);
	await app.press(/^All \d+ services$/);

	await app.delayRoute(/\/services$/);
	await page.reload();
	await page.getByLabel('Loading services').waitFor();
	await app.capture('services-loading');

	await app.waitForText('This is taking too long');
	await app.capture('services-timeout');
});

test('Job 2: price an MRI at the suggested hospital', async ({ app, page }) => {
	await app.launchLinked();
	await app.searchFor('Capitol General', 'Doctor');
	await page.getByTestId('provider-card').first().click();
	await captureLoaded(app, 'job-2-hospital');

	await app.press(/^All \d+ services$/);
	await app.capture('job-2-services');

	await page.getByRole('searchbox').fill('zzz');
	await app.waitForText('No priced service matches');
	await app.capture('services-no-match');

	await page.getByRole('searchbox').fill('knee mri');
	await app.press(/^Knee MRI, no contrast/);
	await app.waitForText(/^Save \$/);
	await app.capture('job-2-breakdown');

	await app.press(/^Save \$/);
	await app.waitForText('Reviews');
	await captureLoaded(app, 'job-2-cheaper');
});
