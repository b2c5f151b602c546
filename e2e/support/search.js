import { screen, userEvent, within } from '@testing-library/react-native';

import { pressControl } from '@/tests/pressControl';

/** Opens search entry from Home, and returns its field. `kind` is the label of a segment. */
export async function openSearchEntry(kind = 'Service') {
	await pressControl(kind, 'radio');
	await pressControl('Search for care');
	return screen.findByRole('searchbox', { name: 'Search' });
}

/** Submits `term` from Home. */
export async function searchFor(term, kind) {
	await userEvent.type(await openSearchEntry(kind), term, { submitEditing: true });
}

/** Sets the location chip to the first match of `text`. `radius` is the label of a segment. */
export async function chooseLocation(text, radius = '25 mi') {
	await pressControl(/ · \d+ mi$/);
	await userEvent.type(screen.getByLabelText('Or type a place'), text, { submitEditing: true });
	await pressControl(radius, 'radio');
	await userEvent.press(await screen.findByRole('button', { name: 'Done', disabled: false }));
}

/** Returns the cards of Results, in order, once there are any. */
export function findProviderCards() {
	return screen.findAllByTestId('provider-card');
}

function getTextContent(node) {
	return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

/** Returns the provider's name on a card of Results or Compare. */
export function getCardName(card) {
	return getTextContent(within(card).getAllByText(/\w/)[0]);
}

/** Returns the number in the first group of `pattern`, from the text on `card` that matches it. */
export function getCardNumber(card, pattern) {
	const [, digits] = getTextContent(within(card).getByText(pattern)).match(pattern);
	return Number(digits.replaceAll(',', ''));
}
