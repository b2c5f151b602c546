import { SnapshotBanner } from '@/components/bookmarks/SnapshotBanner';
import { BookingSection } from '@/components/breakdown/BookingSection';
import { CheaperOption } from '@/components/breakdown/CheaperOption';
import { CostLines } from '@/components/breakdown/CostLines';
import { OtherCosts } from '@/components/breakdown/OtherCosts';
import { PriceParts } from '@/components/breakdown/PriceParts';
import { SourcesSection } from '@/components/breakdown/SourcesSection';
import { LeadingAmount } from '@/components/estimates/LeadingAmount';
import { MissingFigureBanner } from '@/components/estimates/MissingFigureBanner';
import { Banner } from '@/components/ui/banner';
import { StaleBadge } from '@/components/ui/stale-badge';
import { useIsLive } from '@/hooks/useIsLive';
import { isExcludedFromOopMax } from '@/lib/benefits/benefitRules';
import { getPlanIdentity } from '@/lib/snapshots';

/** The content of Cost Breakdown. The data of `query` is a QuoteResponse that has a price. */
export function Breakdown({ query }) {
	const isLive = useIsLive(query);
	const response = query.data;
	const { service, quote, estimate, benefits } = response;
	const { rule } = benefits.rules.find(({ category }) => category === quote.benefitCategory);

	return (
		<>
			{!isLive && (
				<SnapshotBanner snapshot={{ plan: getPlanIdentity(benefits) }} onRetry={query.refetch} />
			)}
			{(benefits.isStale || !isLive) && <StaleBadge />}
			{estimate ? (
				<CostLines service={service} quote={quote} estimate={estimate} />
			) : (
				<>
					<LeadingAmount label="Average price" amount={quote.averagePrice} />
					<MissingFigureBanner
						missingFigure={quote.missingFigure}
						benefitCategory={quote.benefitCategory}
					/>
				</>
			)}
			{isExcludedFromOopMax(rule) && (
				<Banner
					tone="info"
					message="Your out-of-pocket max doesn’t limit this cost, and this cost doesn’t count toward it."
				/>
			)}
			<CheaperOption />
			<OtherCosts response={response} />
			<PriceParts service={service} quote={quote} />
			<BookingSection response={response} />
			<SourcesSection response={response} />
		</>
	);
}
