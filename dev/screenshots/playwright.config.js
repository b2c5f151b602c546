// To use a running `npm run dev`, set E2E_API_URL and E2E_FAKES_URL to its addresses.
const { execFileSync } = require('node:child_process');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const ports = require('../ports.json');

const PREVIEW_URL = `http://localhost:${ports.preview}`;

function findChromium() {
	return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

module.exports = defineConfig({
	testDir: 'scenarios',
	testMatch: '*.js',
	outputDir: '../../screenshots/.failures',
	globalSetup: './globalSetup.js',
	fullyParallel: true,
	reporter: 'list',
	timeout: 180_000,
	expect: { timeout: 20_000 },
	webServer: {
		command: `npx expo start dev/browser --offline --port ${ports.preview}`,
		cwd: path.join(__dirname, '../..'),
		port: ports.preview,
		reuseExistingServer: true,
	},
	use: {
		baseURL: PREVIEW_URL,
		actionTimeout: 20_000,
		viewport: { width: 390, height: 844 },
		deviceScaleFactor: 2,
		contextOptions: { reducedMotion: 'reduce' },
		screenshot: 'only-on-failure',
		launchOptions: {
			executablePath: findChromium(),
			args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
		},
	},
});
