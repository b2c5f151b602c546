import { screen, userEvent } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findFigure, openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/tests/pressControl';

async function openFromPlanner(term, providerName) {
	await pressControl('Add a service');
	await pressControl(/Search for a service/);
	await userEvent.type(await screen.findByRole('searchbox'), term, { submitEditing: true });
	await pressControl(providerName);
}

async function addToPlanner(quantity = 1) {
	await pressControl('How we got this number');
	await pressControl('Add to planner');
	for (let count = 1; count < quantity; count += 1) {
		await pressControl(/^Increase quantity/);
	}
	await pressControl('View planner');
}

test('an MRI, an arthroscopy and eight therapy visits are totaled now and after the reset', async () => {
	await launchLinked();

	await openKneeMri();
	await addToPlanner();
	await openFromPlanner('arthroscopy', /Shoal Creek Surgery Center/);
	await addToPlanner();
	await openFromPlanner('physical therapy', /Zilker Sports Rehab/);
	await addToPlanner(8);

	// 680 for the MRI, which meets the deductible, 20% of 4,500, and 8 copays of 30.
	expect(await findFigure('Your estimated total for 3 services')).toHaveTextContent('$1,820.00');
	expect(screen.getByRole('button', { name: /Knee MRI/ })).toHaveTextContent(
		/Meets your deductible/,
	);

	await pressControl(/^After Jan 1/, 'radio');

	// 1,200 for the MRI, the other 800 of the deductible, 20% of 3,700, and the same copays.
	expect(await findFigure('Your estimated total for 3 services')).toHaveTextContent('$2,980.00');
});
