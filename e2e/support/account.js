import { screen } from '@testing-library/react-native';

import { pressControl } from '@/e2e/support/search';

/** Opens the tab named `title`. The tab bar is the last element that shows the title. */
export async function openTab(user, title) {
	await user.press((await screen.findAllByText(title)).at(-1));
}

/** Presses a row of the Account tab, and then the button of its confirmation. */
export async function confirmAccountAction(user, rowTitle, confirmLabel = rowTitle) {
	await openTab(user, 'Account');
	await pressControl(user, rowTitle);
	await user.press(screen.getAllByRole('button', { name: confirmLabel }).at(-1));
}
