import { useController, useWatch } from 'react-hook-form';

import { CorrectionSheet } from '@/components/benefits/CorrectionSheet';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { PageSheetBody } from '@/components/ui/page-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { TextLink } from '@/components/ui/text-link';
import { BENEFIT_CATEGORIES } from '@/constants/benefitCategories';
import { useCorrectionForm } from '@/hooks/benefits/useCorrectionForm';
import { formatPercent, formatShortMoney } from '@/lib/format';
import { ruleSchema } from '@/schemas/benefitCorrections';

const UNKNOWN_RULE_VALUES = {
	isCovered: true,
	copay: '',
	coinsurancePct: '',
	deductibleApplies: true,
};

function buildDefaultValues(rule) {
	if (rule === null) {
		return UNKNOWN_RULE_VALUES;
	}
	return {
		...rule,
		copay: formatShortMoney(rule.copay),
		coinsurancePct: formatPercent(rule.coinsurancePct),
	};
}

/** Lets the member enter or correct the rule of one benefit category. */
export function RuleSheet({ isOpen, category, onClose }) {
	return (
		<CorrectionSheet
			isOpen={isOpen}
			title={BENEFIT_CATEGORIES[category].label}
			onClose={onClose}
			renderForm={(formProps) => <RuleForm category={category} {...formProps} />}
		/>
	);
}

function RuleForm({ category, benefits, isSaving, onSave, onDirtyChange }) {
	const { rule, source } = benefits.rules.find((benefit) => benefit.category === category);
	const { control, handleSubmit } = useCorrectionForm({
		schema: ruleSchema,
		defaultValues: buildDefaultValues(rule),
		onDirtyChange,
	});
	const isCovered = useWatch({ control, name: 'isCovered' });
	const saveRule = (correction) => onSave({ rules: { [category]: correction } });

	return (
		<PageSheetBody
			footer={<Button label="Save" isLoading={isSaving} onPress={handleSubmit(saveRule)} />}
		>
			<Text variant="muted">
				Copy the in-network cost from your plan’s Summary of Benefits and Coverage.
			</Text>
			<ListGroup>
				<SwitchField control={control} name="isCovered" title="Covered by my plan" />
				{isCovered && (
					<SwitchField
						control={control}
						name="deductibleApplies"
						title="Deductible applies"
						subtitle="You pay the full price until it’s met"
					/>
				)}
			</ListGroup>
			{isCovered && (
				<>
					<DecimalField
						control={control}
						name="copay"
						label="Copay"
						hint="Your flat fee. Enter 0 if there’s none."
					/>
					<DecimalField
						control={control}
						name="coinsurancePct"
						label="Coinsurance"
						hint="Your percent of the price. Enter 0 if there’s none."
					/>
				</>
			)}
			{source === 'member' && (
				<TextLink
					label="Return to my plan’s figures"
					className="mt-2 self-start"
					disabled={isSaving}
					onPress={() => saveRule(null)}
				/>
			)}
		</PageSheetBody>
	);
}

function SwitchField({ control, name, ...props }) {
	const { field } = useController({ control, name });

	return <SwitchRow isChecked={field.value} onChange={field.onChange} {...props} />;
}

function DecimalField({ control, name, ...props }) {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error },
	} = useController({ control, name });

	return (
		<TextField
			ref={ref}
			value={value}
			onChangeText={onChange}
			onBlur={onBlur}
			error={error?.message}
			inputMode="decimal"
			enterKeyHint="done"
			selectTextOnFocus
			{...props}
		/>
	);
}
