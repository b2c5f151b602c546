import { AccountSections } from '@/components/account/AccountSections';
import { Screen } from '@/components/ui/screen';

/** Account for a member who has no plan yet, and so no tab bar. */
export default function UnlinkedAccountScreen() {
	return (
		<Screen title="Account">
			<AccountSections />
		</Screen>
	);
}
