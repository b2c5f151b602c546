// Checks the production export in dist/: no development code, and each bundle within its budget.
const fs = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = 'dist';
const MAX_BUNDLE_MEGABYTES = 6;
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|tests)\/|\/__tests__\//;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function checkBundle(platform, bundlePath) {
	const { sources } = readJson(`${bundlePath}.map`);
	// Proves that the map's paths have the form that DEVELOPMENT_SOURCE expects.
	if (!sources.includes('/adapters/signIn.js')) {
		throw new Error(`The ${platform} source map does not list /adapters/signIn.js.`);
	}
	const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
	if (developmentSources.length > 0) {
		throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
	}

	// Starting Metro empties NativeWind's cached stylesheet, the only source of this variable.
	if (!fs.readFileSync(bundlePath).includes('--muted-foreground')) {
		throw new Error(
			`The ${platform} bundle has no stylesheet. Did another Metro start during the export?`,
		);
	}

	const megabytes = fs.statSync(bundlePath).size / 1e6;
	console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`);
	if (megabytes > MAX_BUNDLE_MEGABYTES) {
		throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB.`);
	}
}

const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
	checkBundle(platform, path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle));
}
