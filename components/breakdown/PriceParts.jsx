import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { describeExclusions, describePricePart } from '@/lib/estimates/priceText';
import { formatMoney } from '@/lib/format';

export function PriceParts({ service, quote }) {
	return (
		<>
			<SectionHeading title="What the price includes" />
			<ListGroup>
				{quote.parts.map((part) => (
					<ListRow
						key={part.kind}
						{...describePricePart(part, service)}
						amount={formatMoney(part.amount)}
						accessible
					/>
				))}
				<ListRow title="Not included" subtitle={describeExclusions(service)} accessible />
			</ListGroup>
			{quote.mayAddFacilityFee && (
				<Banner
					icon="business"
					title="You may also get a facility fee."
					message="Hospitals and their clinics often bill one on top of this price."
				/>
			)}
		</>
	);
}
