import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

import { cn } from '@/lib/cn';

export const MAX_FONT_SCALE = 2;

const HEADING_VARIANTS = ['title', 'heading'];

const textVariants = cva('', {
	variants: {
		variant: {
			amount: 'font-bold text-5xl text-foreground',
			title: 'font-bold text-3xl text-foreground',
			heading: 'font-bold text-2xl text-foreground',
			rowTitle: 'font-semibold text-lg text-foreground',
			body: 'font-normal text-base text-foreground',
			strong: 'font-semibold text-base text-foreground',
			muted: 'font-normal text-base text-muted-foreground',
			note: 'font-normal text-sm text-muted-foreground',
			// Nested in another Text, whose style it inherits.
			span: '',
		},
	},
});

// An amount shrinks to fit, because a number that wraps is misread.
const AMOUNT_PROPS = {
	numberOfLines: 1,
	adjustsFontSizeToFit: true,
	// iOS scales the font but not a fixed line height. In a frame that is rounded to just below
	// that height no size fits, and the text is drawn at 4 pt.
	style: { lineHeight: undefined, includeFontPadding: false },
};

export function Text({ variant = 'body', className, ...props }) {
	return (
		<NativeText
			className={cn(textVariants({ variant }), className)}
			role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
			maxFontSizeMultiplier={MAX_FONT_SCALE}
			{...(variant === 'amount' && AMOUNT_PROPS)}
			{...props}
		/>
	);
}
