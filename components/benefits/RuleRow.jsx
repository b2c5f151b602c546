import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { BENEFIT_CATEGORIES } from '@/constants/benefitCategories';
import { listRuleConditions, formatRuleCost, isFree } from '@/lib/benefits/benefitRules';
import { cn } from '@/lib/cn';

/** What one benefit category costs. With `onPress` the row is a button. */
export function RuleRow({ benefit, onPress }) {
	const { category, rule, copayUnit } = benefit;
	const cost = (
		<Text
			variant="span"
			className={cn(
				isFree(rule) && 'text-success',
				!rule?.isCovered && 'font-normal text-muted-foreground',
			)}
		>
			{formatRuleCost(rule, copayUnit)}
		</Text>
	);

	return (
		<ListRow
			accessible
			title={BENEFIT_CATEGORIES[category].label}
			amount={cost}
			hasChevron={Boolean(onPress)}
			onPress={onPress}
		>
			{listRuleConditions(benefit).map((line) => (
				<Text key={line} variant="note">
					{line}
				</Text>
			))}
		</ListRow>
	);
}
