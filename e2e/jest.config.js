const { createJestProjects } = require('../tests/createJestProjects');

module.exports = {
	projects: createJestProjects({
		testMatch: ['<rootDir>/e2e/**/*.test.{js,jsx}'],
		setupFiles: ['<rootDir>/e2e/support/setup.js'],
	}),
	globalSetup: './support/globalSetup.js',
	globalTeardown: './support/globalTeardown.js',
	// The first render compiles the whole app when the cache is cold.
	testTimeout: 240_000,
};
