/** Searches for the service `term` from Home, and opens the provider named `providerName`. */
async function openProvider(app, term = 'knee MRI', providerName = 'Barton Creek Radiology') {
	await app.searchFor(term);
	await app.page.getByTestId('provider-card').filter({ hasText: providerName }).first().click();
	await app.waitForText('Reviews');
}

/** Continues openProvider to Cost Breakdown. */
async function openBreakdown(app, term, providerName) {
	await openProvider(app, term, providerName);
	await app.press('How we got this number');
	await app.waitForText('What the price includes');
}

/** Captures the screen once no skeleton is left on it. */
async function captureLoaded(app, name, options) {
	await app.page.locator('[aria-busy=true]:visible').first().waitFor({ state: 'hidden' });
	await app.capture(name, options);
}

/** Restarts the app, and opens the tab named `title`. */
async function restartAtTab(app, title) {
	await app.page.goto('/');
	await app.press(new RegExp(title), 'tab');
}

module.exports = { captureLoaded, openBreakdown, openProvider, restartAtTab };
