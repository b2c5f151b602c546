const { createJestProjects } = require('./tests/createJestProjects');

module.exports = {
	projects: createJestProjects({
		testMatch: ['**/__tests__/**/*.test.{js,jsx}'],
		setupFiles: ['<rootDir>/tests/setupFakeTimers.js'],
	}),
	// The first render compiles React Native when the cache is cold.
	testTimeout: 120_000,
};
