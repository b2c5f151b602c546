import { AmountsForm } from '@/components/benefits/AmountsForm';
import { CorrectionSheet } from '@/components/benefits/CorrectionSheet';
import { RuleSheet } from '@/components/benefits/RuleSheet';

/** "Check your benefits". With a `category`, it opens at that category's rule. */
export function BenefitsSheet({ isOpen, onClose, category }) {
	if (category) {
		return <RuleSheet isOpen={isOpen} category={category} onClose={onClose} />;
	}
	return (
		<CorrectionSheet
			isOpen={isOpen}
			title="Check your benefits"
			onClose={onClose}
			renderForm={(formProps) => <AmountsForm {...formProps} />}
		/>
	);
}
