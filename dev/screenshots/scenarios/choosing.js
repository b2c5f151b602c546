const { test } = require('../fixtures');

test('Job 1: compare the cheapest well-rated MRI outside a hospital', async ({ app, page }) => {
	await app.launchLinked();
	await app.searchFor('knee MRI');
	await app.press('Filters');
	await app.press('4.0+', 'radio');
	await app.press('Leave out hospitals', 'switch');
	await app.capture('job-1-filters');

	await app.press('Show results');
	await app.press('Compare');
	for (const index of [0, 1, 2]) {
		await page.getByRole('checkbox').nth(index).click();
	}
	await app.capture('job-1-selection');

	await app.press('Compare 3 providers');
	await app.waitForText('Plan pays');
	await app.capture('job-1-compare');
});

test('Job 3: price a first visit to a Spanish-speaking cardiologist', async ({ app, page }) => {
	await app.launchLinked();
	await app.searchFor('heart doctor', 'Specialty');
	await app.press('Filters');
	await app.press('Accepting new patients', 'switch');
	await app.press(/^Language/);
	await app.capture('job-3-language');

	await app.press('Spanish', 'radio');
	await app.press('Show results');
	await page.getByTestId('provider-card').first().waitFor();
	await app.capture('job-3-results');

	await app.press('Map');
	await app.capture('job-3-map');

	await page.getByTestId('provider-card').first().click();
	await app.waitForText(/New patient visit/);
	await app.capture('job-3-provider');
});

test('Compare two doctors', async ({ app, page }) => {
	await app.launchLinked();
	await app.searchFor('Cardiology', 'Specialty');
	await app.press('Compare');
	await page.getByRole('checkbox').nth(0).click();
	await page.getByRole('checkbox').nth(1).click();
	await app.press('Compare 2 providers');
	await app.capture('compare-doctors');

	await page.reload();
	await app.waitForText('Nothing to compare');
	await app.capture('compare-empty');
});

test('Filters that match nobody', async ({ app }) => {
	await app.launchLinked();
	await app.searchFor('Cardiology', 'Specialty');
	await app.press('Filters');
	await app.press('Facilities', 'radio');
	await app.press('Female', 'radio');
	await app.press('Show results');
	await app.waitForText('Clear filters');
	await app.capture('results-empty-filters');
});
