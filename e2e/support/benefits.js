import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { openTab } from '@/e2e/support/account';

/** Opens the Benefits tab and pulls it down, which makes the server call the insurer. */
export async function refreshBenefits() {
	await openTab('Benefits');
	await screen.findByText('Out-of-pocket max');
	fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}
