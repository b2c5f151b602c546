import { useState } from 'react';

import { LearnMoreSheet } from '@/components/breakdown/LearnMoreSheet';
import { FigureList } from '@/components/estimates/FigureList';
import { Card } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/section-heading';
import { Separator } from '@/components/ui/separator';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { listEstimateSources } from '@/lib/estimates/priceText';
import { buildCostFromQuote, listBenefitFigures } from '@/lib/estimates/providerCost';
import { formatAsOf } from '@/lib/format';

export function SourcesSection({ response }) {
	const { quote, benefits } = response;
	const benefitFigures = listBenefitFigures(buildCostFromQuote(response));
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	return (
		<>
			<SectionHeading title="About this estimate" />
			<Card className="gap-2">
				<FigureList figures={[...benefitFigures, ...listEstimateSources(quote, benefits)]} />
				<Separator />
				<Text variant="note">
					{formatAsOf(benefits.fetchedAt)}. This is an estimate for the member who linked the plan,
					not for relatives. Your bill depends on the care you get.
				</Text>
				<TextLink label="Learn more" className="self-start" onPress={() => setIsSheetOpen(true)} />
			</Card>
			<LearnMoreSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
		</>
	);
}
