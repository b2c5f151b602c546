import { screen } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import {
	findProviderCards,
	getCardName,
	getCardNumber,
	pressControl,
	searchFor,
} from '@/e2e/support/search';

const getCost = (card) => getCardNumber(card, /^\$([\d,.]+)$/);
const getRating = (card) => getCardNumber(card, /^(\d\.\d) \(/);

test('the cheapest knee MRI rated 4 or higher outside a hospital is compared with two others', async () => {
	const { user } = await launchLinked();
	await searchFor(user, 'knee MRI');
	await pressControl(user, 'Filters');
	await pressControl(user, '4.0+', 'radio');
	await pressControl(user, 'Leave out hospitals', 'switch');
	await pressControl(user, 'Show results');
	await pressControl(user, 'Compare');

	const cards = await findProviderCards();
	const chosenCards = cards.slice(0, 3);
	const chosenNames = chosenCards.map(getCardName);
	expect(Math.min(...cards.map(getRating))).toBeGreaterThanOrEqual(4);
	expect(screen.queryByText('Facility · Hospital')).not.toBeOnTheScreen();

	for (const card of chosenCards) {
		await user.press(card);
	}
	await pressControl(user, 'Compare 3 providers');

	const columns = await screen.findAllByTestId('compared-provider');
	expect(columns.map(getCardName)).toEqual(chosenNames);
	expect(getCost(columns[0])).toBe(Math.min(...columns.map(getCost)));
	expect(columns[0]).toHaveProp('accessibilityHint', 'Your lowest cost');
});
