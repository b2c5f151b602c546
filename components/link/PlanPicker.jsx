import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';

import { choosePlan } from '@/api/links';
import { LinkHeader } from '@/components/link/LinkHeader';
import { NotListedHelp } from '@/components/link/NotListedHelp';
import { SearchableList } from '@/components/link/SearchableList';
import { Button } from '@/components/ui/button';
import { RadioRow } from '@/components/ui/radio-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { PLAN_HELP } from '@/constants/linkHelp';
import { useInsurerPlans } from '@/hooks/link/useInsurers';
import { describeFailure } from '@/lib/failureText';
import { formatShortMoney, joinDetails } from '@/lib/format';
import { saveLink } from '@/stores/linkActions';

const formatLimit = (amount) => (amount === null ? 'not listed' : formatShortMoney(amount));

export function PlanPicker({ link, onChosen }) {
	const [searchText, setSearchText] = useState('');
	const [selectedId, setSelectedId] = useState(link.planId);
	const query = useInsurerPlans(link, searchText);
	const choice = useMutation({
		mutationFn: choosePlan,
		onSuccess: saveLink,
		onError: (error) => showToast(`Couldn’t save your plan. ${describeFailure(error)}`, 'error'),
	});

	const confirmButton = (
		<Button
			label="This is my plan"
			disabled={!query.data?.some((plan) => plan.id === selectedId)}
			isLoading={choice.isPending}
			onPress={() => choice.mutate(selectedId, { onSuccess: onChosen })}
		/>
	);

	return (
		<Screen isScrollable={false} footer={confirmButton}>
			<LinkHeader />
			<SearchableList
				query={query}
				subject="plans"
				searchLabel="Plan name or ID"
				searchText={searchText}
				onSearchTextChange={setSearchText}
				renderRow={(plan) => (
					<PlanRow
						plan={plan}
						isSelected={plan.id === selectedId}
						onPress={() => setSelectedId(plan.id)}
					/>
				)}
				header={<Introduction />}
				footer={<Footer />}
			/>
		</Screen>
	);
}

function PlanRow({ plan, isSelected, onPress }) {
	const limits = joinDetails(
		`Deductible ${formatLimit(plan.deductible)}`,
		`Max ${formatLimit(plan.oopMax)}`,
	);

	return (
		<RadioRow title={plan.name} subtitle={limits} isSelected={isSelected} onPress={onPress}>
			<Text variant="note">ID {plan.id}</Text>
		</RadioRow>
	);
}

function Introduction() {
	return (
		<View className="gap-2">
			<Text variant="title">Which plan is yours?</Text>
			<Text variant="muted">
				Compare these with your insurance card. Plans with one name can have different deductibles.
			</Text>
		</View>
	);
}

function Footer() {
	return (
		<>
			<NotListedHelp {...PLAN_HELP} />
			<Text variant="note">
				You pay the deductible before your plan shares costs. The max is the most you pay in a year.
			</Text>
		</>
	);
}
