import { screen, userEvent } from '@testing-library/react-native';

import { pressControl } from '@/tests/pressControl';

/** Opens the tab named `title`. The tab bar is the last element that shows the title. */
export async function openTab(title) {
	await userEvent.press((await screen.findAllByText(title)).at(-1));
}

/** Presses a row of the Account tab, and then the button of its confirmation. */
export async function confirmAccountAction(rowTitle, confirmLabel = rowTitle) {
	await openTab('Account');
	await pressControl(rowTitle);
	await userEvent.press(screen.getAllByRole('button', { name: confirmLabel }).at(-1));
}
