import { useController } from 'react-hook-form';

import { AmountRow } from '@/components/benefits/AmountRow';
import { CoverageTypeControl } from '@/components/benefits/CoverageTypeControl';
import { EditableRules } from '@/components/benefits/EditableRules';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { PageSheetBody } from '@/components/ui/page-sheet';
import { SectionHeading } from '@/components/ui/section-heading';
import { useCorrectionForm } from '@/hooks/benefits/useCorrectionForm';
import { formatMoney } from '@/lib/format';
import { createAmountsSchema } from '@/schemas/benefitCorrections';
import { useLink } from '@/stores/link';

const SECTIONS = [
	{
		accumulatorName: 'deductible',
		title: 'Deductible met so far',
		totalTitle: 'Yearly deductible',
		fields: { met: 'deductibleMet', familyMet: 'familyDeductibleMet', total: 'deductibleTotal' },
	},
	{
		accumulatorName: 'oopMax',
		title: 'Paid out of pocket so far',
		totalTitle: 'Yearly maximum',
		fields: { met: 'oopMaxMet', familyMet: 'familyOopMaxMet', total: 'oopMaxTotal' },
	},
];

const formatField = (amount) => (amount === null ? '' : formatMoney(amount));

function buildDefaultValues({ coverageType, member, family }) {
	return {
		coverageType: coverageType ?? 'self',
		deductibleMet: formatField(member.deductible.met),
		deductibleTotal: formatField(member.deductible.total),
		familyDeductibleMet: formatField(family.deductible.met),
		familyOopMaxMet: formatField(family.oopMax.met),
		oopMaxMet: formatField(member.oopMax.met),
		oopMaxTotal: formatField(member.oopMax.total),
	};
}

export function AmountsForm({ benefits, isSaving, onSave, onDirtyChange }) {
	const { control, handleSubmit, resetField, dirtyFields } = useCorrectionForm({
		schema: createAmountsSchema(benefits),
		defaultValues: buildDefaultValues(benefits),
		onDirtyChange,
	});
	const { field: coverageField } = useController({ control, name: 'coverageType' });
	const isFamily = coverageField.value === 'family';

	// An error in a hidden family field would block Save with no visible message.
	function changeCoverageType(coverageType) {
		if (coverageType === 'self') {
			SECTIONS.forEach(({ fields }) => resetField(fields.familyMet));
		}
		coverageField.onChange(coverageType);
	}

	// An unchanged figure is left out, so that it keeps following the insurer's.
	function saveChanges(values) {
		const changes = Object.entries(values).filter(([name]) => dirtyFields[name]);
		onSave({ ...Object.fromEntries(changes), coverageType: values.coverageType });
	}

	return (
		<PageSheetBody
			footer={<Button label="Save" isLoading={isSaving} onPress={handleSubmit(saveChanges)} />}
		>
			<Guidance benefits={benefits} isFamily={isFamily} />
			<CoverageTypeControl value={coverageField.value} onChange={changeCoverageType} />
			{SECTIONS.map((section) => (
				<AmountSection
					key={section.title}
					{...section}
					control={control}
					benefits={benefits}
					isFamily={isFamily}
				/>
			))}
			<EditableRules rules={benefits.rules} />
		</PageSheetBody>
	);
}

function Guidance({ benefits, isFamily }) {
	const insurerName = useLink()?.insurerName;

	if (benefits.member.deductible.met === null) {
		return (
			<Banner
				message={`We couldn’t get your totals from ${insurerName}. Add them from their website.`}
			/>
		);
	}
	if (isFamily) {
		return (
			<Banner
				message={`${insurerName} doesn’t share your family’s claims. Add the totals from their website.`}
			/>
		);
	}
	return (
		<Banner
			tone="info"
			message={`If ${insurerName} shows other totals, tap an amount to correct it.`}
		/>
	);
}

function AmountSection({
	accumulatorName,
	title,
	totalTitle,
	fields,
	control,
	benefits,
	isFamily,
}) {
	const member = benefits.member[accumulatorName];
	const family = benefits.family[accumulatorName];
	const rowProps = { control, sectionTitle: title };

	return (
		<>
			<SectionHeading title={title} />
			<ListGroup>
				<AmountRow
					{...rowProps}
					name={fields.met}
					title="You"
					source={member.metSource}
					enteredOn={member.metEnteredOn}
					total={member.total}
				/>
				{isFamily && (
					<AmountRow
						{...rowProps}
						name={fields.familyMet}
						title="Your family"
						source={family.metSource}
						enteredOn={family.metEnteredOn}
						total={family.total}
					/>
				)}
				{member.totalSource !== 'plan' && (
					<AmountRow
						{...rowProps}
						name={fields.total}
						title={totalTitle}
						source={member.totalSource}
					/>
				)}
			</ListGroup>
		</>
	);
}
