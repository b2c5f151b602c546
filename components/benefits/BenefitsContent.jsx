import { useState } from 'react';

import { BalancesCard } from '@/components/benefits/BalancesCard';
import { RuleRow } from '@/components/benefits/RuleRow';
import { Banner } from '@/components/ui/banner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';

const SCOPES = [
	{ value: 'member', label: 'You' },
	{ value: 'family', label: 'Family' },
];
const COMMON_RULE_COUNT = 7;

export function BenefitsContent({ benefits, isStale, onEdit }) {
	const [scope, setScope] = useState('member');
	const isFamily = benefits.coverageType === 'family';

	return (
		<>
			{isFamily && (
				<SegmentedControl label="Whose totals" options={SCOPES} value={scope} onChange={setScope} />
			)}
			<BalancesCard
				benefits={benefits}
				scope={isFamily ? scope : 'member'}
				isStale={isStale}
				onEdit={onEdit}
			/>
			{benefits.isReferralRequired && (
				<Banner
					tone="info"
					message="Your plan needs a referral from your primary care doctor before you see a specialist."
				/>
			)}
			<SectionHeading title="What you pay in network" />
			<RuleList rules={benefits.rules} />
			<Text variant="note">
				A dollar amount is a copay, a flat fee. A percent is coinsurance, your share of the price.
				These are from your plan’s public filing, unless you entered them.
			</Text>
		</>
	);
}

function RuleList({ rules }) {
	const [isExpanded, setIsExpanded] = useState(false);
	const visibleRules = isExpanded ? rules : rules.slice(0, COMMON_RULE_COUNT);

	return (
		<ListGroup>
			{visibleRules.map((benefit) => (
				<RuleRow key={benefit.category} benefit={benefit} />
			))}
			<ListRow
				title={isExpanded ? 'Show fewer' : `Show all ${rules.length}`}
				tone="link"
				aria-expanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
		</ListGroup>
	);
}
