import { launchLinked } from '@/e2e/support/launchApp';
import { chooseLocation, findProviderCards, getCardNumber, searchFor } from '@/e2e/support/search';

test('with location denied, a ZIP code lists cardiologists by distance, with ratings and addresses', async () => {
	await launchLinked({ permission: { status: 'denied', canAskAgain: true } });

	await chooseLocation('78701');
	await searchFor('cardiology', 'Specialty');

	const cards = await findProviderCards();
	const distances = cards.map((card) => getCardNumber(card, /([\d.]+) mi$/));
	expect(cards.length).toBeGreaterThan(1);
	expect(distances).toEqual(distances.toSorted((a, b) => a - b));
	for (const card of cards) {
		expect(card).toHaveTextContent(/Cardiology/);
		expect(card).toHaveTextContent(/[1-5]\.\d \(\d+\)/);
		expect(card).toHaveTextContent(/\d+ [^,]+, .+$/);
	}
});
