import { useState } from 'react';
import { View } from 'react-native';

import { CoverageTypeControl } from '@/components/benefits/CoverageTypeControl';
import { PlanCard } from '@/components/link/PlanCard';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useBenefits, useUpdateBenefits } from '@/hooks/benefits/useBenefits';
import { describeFailure } from '@/lib/failureText';

/** Confirms the linked plan and asks whom it covers, which insurers do not report. */
export function LinkSuccess({ link, onDone }) {
	const { benefits, error: benefitsError } = useBenefits();
	const update = useUpdateBenefits();
	const [chosenType, setChosenType] = useState(null);
	const coverageType = chosenType ?? benefits?.coverageType ?? 'self';

	function handleError(error) {
		// Home explains an expired link and offers to relink.
		if (error.code === 'link_expired') {
			onDone();
		} else {
			showToast(`Couldn’t save your answer. ${describeFailure(error)}`, 'error');
		}
	}

	const startButton = (
		<Button
			label="Start searching"
			// Until the benefits load, the default could overwrite the answer of an earlier link.
			isLoading={update.isPending || (!benefits && !benefitsError)}
			onPress={() => update.mutate({ coverageType }, { onSuccess: onDone, onError: handleError })}
		/>
	);

	return (
		<Screen variant="full" className="justify-center" footer={startButton}>
			<View className="mb-3 items-center gap-2">
				<Icon name="checkmark-circle" size={76} color="success" />
				<Text variant="title" className="text-center">
					Your plan is linked
				</Text>
				<Text variant="muted" className="text-center">
					Estimates now use your own benefits.
				</Text>
			</View>
			<PlanCard link={link} />
			<SectionHeading title="Who does your plan cover?" />
			<CoverageTypeControl value={coverageType} onChange={setChosenType} />
			<Text variant="note">
				Family plans have their own deductible. Estimates are for your own care.
			</Text>
		</Screen>
	);
}
