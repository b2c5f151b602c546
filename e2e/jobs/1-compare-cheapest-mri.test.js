import { screen, userEvent } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findProviderCards, getCardName, getCardNumber, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

const getCost = (card) => getCardNumber(card, /^\$([\d,.]+)$/);
const getRating = (card) => getCardNumber(card, /^(\d\.\d) \(/);

test('the cheapest knee MRI rated 4 or higher outside a hospital is compared with two others', async () => {
	await launchLinked();
	await searchFor('knee MRI');
	await pressControl('Filters');
	await pressControl('4.0+', 'radio');
	await pressControl('Leave out hospitals', 'switch');
	await pressControl('Show results');
	await pressControl('Compare');

	const cards = await findProviderCards();
	const chosenCards = cards.slice(0, 3);
	const chosenNames = chosenCards.map(getCardName);
	expect(Math.min(...cards.map(getRating))).toBeGreaterThanOrEqual(4);
	expect(screen.queryByText('Facility · Hospital')).not.toBeOnTheScreen();

	for (const card of chosenCards) {
		await userEvent.press(card);
	}
	await pressControl('Compare 3 providers');

	const columns = await screen.findAllByTestId('compared-provider');
	expect(columns.map(getCardName)).toEqual(chosenNames);
	expect(getCost(columns[0])).toBe(Math.min(...columns.map(getCost)));
	expect(columns[0]).toHaveProp('accessibilityHint', 'Your lowest cost');
});
