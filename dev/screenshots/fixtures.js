const { expect, test: baseTest } = require('@playwright/test');

const { PreviewApp } = require('./PreviewApp');

const test = baseTest.extend({
	app: async ({ page }, provideFixture) => {
		const pageErrors = [];
		page.on('pageerror', (error) => pageErrors.push(error));
		await provideFixture(new PreviewApp(page));
		expect(pageErrors).toEqual([]);
	},
});

module.exports = { test };
