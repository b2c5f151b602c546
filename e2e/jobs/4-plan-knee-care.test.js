import { screen } from '@testing-library/react-native';

import { launchLinked } from '@/e2e/support/launchApp';
import { findFigure, openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/e2e/support/search';

async function openFromPlanner(user, term, providerName) {
	await pressControl(user, 'Add a service');
	await pressControl(user, /Search for a service/);
	await user.type(await screen.findByRole('searchbox'), term, { submitEditing: true });
	await pressControl(user, providerName);
}

async function addToPlanner(user, quantity = 1) {
	await pressControl(user, 'How we got this number');
	await pressControl(user, 'Add to planner');
	for (let count = 1; count < quantity; count += 1) {
		await pressControl(user, /^Increase quantity/);
	}
	await pressControl(user, 'View planner');
}

test('an MRI, an arthroscopy and eight therapy visits are totaled now and after the reset', async () => {
	const { user } = await launchLinked();

	await openKneeMri(user);
	await addToPlanner(user);
	await openFromPlanner(user, 'arthroscopy', /Shoal Creek Surgery Center/);
	await addToPlanner(user);
	await openFromPlanner(user, 'physical therapy', /Zilker Sports Rehab/);
	await addToPlanner(user, 8);

	// 680 for the MRI, which meets the deductible, 20% of 4,500, and 8 copays of 30.
	expect(await findFigure('Your estimated total for 3 services')).toHaveTextContent('$1,820.00');
	expect(screen.getByRole('button', { name: /Knee MRI/ })).toHaveTextContent(
		/Meets your deductible/,
	);

	await pressControl(user, /^After Jan 1/, 'radio');

	// 1,200 for the MRI, the other 800 of the deductible, 20% of 3,700, and the same copays.
	expect(await findFigure('Your estimated total for 3 services')).toHaveTextContent('$2,980.00');
});
