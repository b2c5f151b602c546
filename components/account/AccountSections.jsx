import { router } from 'expo-router';

import { AppearanceRow } from '@/components/account/AppearanceRow';
import { ConfirmedActionRow } from '@/components/account/ConfirmedActionRow';
import { DataExportRow } from '@/components/account/DataExportRow';
import { InsuranceRows } from '@/components/account/InsuranceRows';
import { UserCard } from '@/components/account/UserCard';
import { OfflineBanner } from '@/components/status/OfflineBanner';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { clearRecentSearches } from '@/stores/recentSearches';
import { deleteAccountAndData, signOut, useSessionStore } from '@/stores/session';

export function AccountSections() {
	const user = useSessionStore((state) => state.user);

	return (
		<>
			<OfflineBanner message="Changes to your account need a connection." />
			{user && <UserCard user={user} />}
			<SectionHeading title="Insurance" />
			<InsuranceRows />
			<SectionHeading title="Settings and privacy" />
			<ListGroup>
				<AppearanceRow />
				<ListRow
					title="How we protect your data"
					hasChevron
					onPress={() => router.push('/privacy')}
				/>
				<DataExportRow />
				<ConfirmedActionRow
					title="Clear recent searches"
					question="Clear recent searches?"
					consequence="Your bookmarks and planner stay."
					confirmLabel="Clear"
					action={clearRecentSearches}
					successMessage="Recent searches cleared."
					failureMessage="Couldn’t clear your searches."
				/>
			</ListGroup>
			<ListGroup>
				<ListRow title="Sign out" tone="link" onPress={signOut} />
				<ConfirmedActionRow
					title="Delete account"
					tone="destructive"
					question="Delete your account?"
					consequence="This unlinks your insurance and removes your account, bookmarks, planner and recent searches. It can’t be undone."
					confirmLabel="Delete account"
					action={deleteAccountAndData}
					successMessage="Your account was deleted."
					failureMessage="Couldn’t delete your account."
				/>
			</ListGroup>
		</>
	);
}
