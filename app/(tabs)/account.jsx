import { AccountSections } from '@/components/account/AccountSections';
import { Screen } from '@/components/ui/screen';

export default function AccountScreen() {
	return (
		<Screen variant="tab" title="Account">
			<AccountSections />
		</Screen>
	);
}
