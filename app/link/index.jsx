import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { LinkHeader } from '@/components/link/LinkHeader';
import { MissingPlanBanner } from '@/components/link/MissingPlanBanner';
import { NotListedHelp } from '@/components/link/NotListedHelp';
import { SearchableList } from '@/components/link/SearchableList';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { INSURER_HELP } from '@/constants/linkHelp';
import { useInsurers } from '@/hooks/link/useInsurers';
import { getLoginHref } from '@/lib/link/insurerLogin';
import { useHasPlan, useLink } from '@/stores/link';

export default function LinkInsuranceScreen() {
	const [searchText, setSearchText] = useState('');
	const query = useInsurers(searchText);
	const hasPlan = useHasPlan();

	// A plan that is linked meanwhile, on another phone for example, ends onboarding here too.
	useFocusEffect(
		useCallback(() => {
			if (hasPlan && !router.canGoBack()) {
				router.replace('/');
			}
		}, [hasPlan]),
	);

	return (
		<Screen isScrollable={false}>
			<LinkHeader />
			<SearchableList
				query={query}
				subject="insurers"
				searchLabel="Search insurers"
				searchText={searchText}
				onSearchTextChange={setSearchText}
				renderRow={(insurer) => (
					<ListRow
						title={insurer.name}
						leading={<IconTile label={insurer.name[0]} />}
						hasChevron
						onPress={() => router.push(getLoginHref(insurer.id))}
					/>
				)}
				header={<Introduction />}
				footer={<Footer />}
			/>
		</Screen>
	);
}

function Introduction() {
	const link = useLink();
	const situation = link?.planId
		? 'Your current link stays until a new one succeeds.'
		: 'Search unlocks once your plan is linked.';

	return (
		<View className="gap-2">
			<Text variant="title">Link your insurance</Text>
			<Text variant="muted">
				{situation} We read your plan and claims to see how much of your deductible is left. You
				sign in on your insurer’s own page.
			</Text>
			{link?.planId === null && <MissingPlanBanner link={link} />}
		</View>
	);
}

function Footer() {
	return (
		<>
			<NotListedHelp {...INSURER_HELP} />
			<View className="flex-row items-center gap-2">
				<Icon name="lock-closed" size={16} />
				<Text variant="note" className="shrink">
					Read-only. Unlink at any time in Account.
				</Text>
			</View>
		</>
	);
}
