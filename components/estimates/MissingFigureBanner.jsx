import { CheckBenefitsButton } from '@/components/estimates/CheckBenefitsButton';
import { Banner } from '@/components/ui/banner';
import { describeMissingFigure } from '@/lib/estimates/estimateText';

/** Asks for a quote's `missingFigure`. A missing rule opens the editor of `benefitCategory`. */
export function MissingFigureBanner({ missingFigure, benefitCategory }) {
	const category = missingFigure === 'rule' ? benefitCategory : undefined;

	return (
		<Banner
			message={describeMissingFigure(missingFigure)}
			action={<CheckBenefitsButton category={category} />}
			className="flex-col items-stretch"
		/>
	);
}
