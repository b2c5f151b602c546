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

// Metro bundles all that a module imports, used or not. Zod 4 alone would add 0.9 MB.
const oversizedImports = [
	{ name: 'zod', message: "Import 'zod/v3'." },
	{ name: '@hookform/resolvers/zod', message: "Import '@hookform/resolvers/standard-schema'." },
	{ name: 'date-fns', message: "Import one function, such as 'date-fns/format'." },
	{ name: '@expo/vector-icons', message: "Import '@expo/vector-icons/Ionicons'." },
];

module.exports = defineConfig([
	globalIgnores(['**/.expo', '**/dist', 'api/schema.d.ts', 'coverage', 'server']),
	expoConfig,
	{
		settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
		rules: {
			curly: 'error',
			'max-lines': ['error', 300],
			'no-nested-ternary': 'error',
			'no-restricted-imports': ['error', { paths: oversizedImports }],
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
