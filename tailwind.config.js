const palette = require('./constants/palette.json');

const mapColors = (colors, mapEntry) => Object.fromEntries(Object.entries(colors).map(mapEntry));
const createVariables = (colors) => mapColors(colors, ([name, hex]) => [`--${name}`, hex]);

function addPaletteVariables({ addBase }) {
	addBase({
		':root': createVariables(palette.light),
		'@media (prefers-color-scheme: dark)': { ':root': createVariables(palette.dark) },
	});
}

module.exports = {
	content: ['./{app,adapters,components}/**/*.{js,jsx}', '!./**/__tests__/**'],
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	// Each bundled weight is its own font family, so `font-bold` selects a family.
	corePlugins: { fontWeight: false },
	theme: {
		colors: {
			transparent: 'transparent',
			black: '#000000',
			...mapColors(palette.light, ([name]) => [name, `var(--${name})`]),
		},
		fontSize: {
			xs: ['12px', '16px'],
			sm: ['13px', '18px'],
			md: ['14px', '19px'],
			base: ['15px', '20px'],
			lg: ['16px', '21px'],
			xl: ['18px', '24px'],
			'2xl': ['22px', { lineHeight: '27px', letterSpacing: '-0.4px' }],
			'3xl': ['30px', { lineHeight: '36px', letterSpacing: '-0.7px' }],
			'4xl': ['38px', { lineHeight: '44px', letterSpacing: '-1.2px' }],
			'5xl': ['42px', { lineHeight: '50px', letterSpacing: '-1.2px' }],
		},
		screens: { narrow: { max: '374px' } },
		extend: {
			borderRadius: { md: '7px', lg: '10px', xl: '14px', '2xl': '22px' },
			fontFamily: {
				normal: 'Inter_400Regular',
				medium: 'Inter_500Medium',
				semibold: 'Inter_600SemiBold',
				bold: 'Inter_700Bold',
			},
		},
	},
	plugins: [addPaletteVariables],
};
