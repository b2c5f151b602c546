const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'tests/**'];

// A directory may import from its own layer and from those below it.
const LAYERS = [
	['dev', 'e2e', 'tests'],
	['index.js', 'adapters'],
	['app'],
	['components', 'hooks'],
	['api', 'stores'],
	['constants', 'context', 'lib', 'schemas'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
	target: layer,
	from: LAYERS.slice(0, index + 1).flat(),
	message: 'Imports run one way. See LAYERS in eslint.config.js.',
}));

module.exports = defineConfig([
	globalIgnores(['**/.expo', '**/dist', 'api/schema.d.ts', 'coverage', 'server']),
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
		rules: {
			curly: 'error',
			'max-lines': ['error', 300],
			'no-nested-ternary': 'error',
			'prefer-const': 'error',
		},
	},
	{
		ignores: TEST_FILES,
		rules: { 'import/no-restricted-paths': ['error', { zones: layerZones }] },
	},
	{ files: ['*.config.js', 'dev/**', ...TEST_FILES], languageOptions: { globals: globals.node } },
	{ files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
