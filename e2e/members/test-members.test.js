import { screen, waitFor } from '@testing-library/react-native';

import { openTab } from '@/e2e/support/account';
import { launchLinked, launchUnlinked } from '@/e2e/support/launchApp';
import { finishOnboarding, linkLarkspur } from '@/e2e/support/onboarding';
import { findFigure, openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/e2e/support/search';

async function launchAndLogIn(username) {
	const { user } = await launchUnlinked();
	await linkLarkspur(user, username);
	return user;
}

async function findKneeMriCost(user) {
	await openKneeMri(user);
	return findFigure('Your estimated cost');
}

async function enterAmounts(user, amounts) {
	await openTab(user, 'Benefits');
	await pressControl(user, 'Check and edit');
	for (const [label, text] of Object.entries(amounts)) {
		await user.type(screen.getByLabelText(label), text);
	}
	await pressControl(user, 'Save');
	await waitFor(() => expect(screen.queryByText('Check your benefits')).toBeNull());
	await openTab(user, 'Home');
}

test.each([
	['standard', '$500 left'],
	['unmet', '$2,000 left'],
])('%s sees %s of the deductible on Home', async (username, expected) => {
	await launchLinked({ username });

	expect(await screen.findByText(expected)).toBeVisible();
});

test('capped pays only what is left of the out-of-pocket maximum', async () => {
	const { user } = await launchLinked({ username: 'capped' });

	expect(await findKneeMriCost(user)).toHaveTextContent('$300.00');
});

test('family pays less once the family deductible is nearly met', async () => {
	const user = await launchAndLogIn('family');
	await pressControl(user, 'Me and family', 'radio');
	await finishOnboarding(user);

	await enterAmounts(user, { 'Deductible met so far, Your family': '$3,900' });

	expect(await findKneeMriCost(user)).toHaveTextContent('$360.00');
});

test('unmatched picks a plan and gets its estimate', async () => {
	const user = await launchAndLogIn('unmatched');

	await pressControl(user, /Deductible \$2,000/, 'radio');
	await pressControl(user, 'This is my plan');
	await finishOnboarding(user);

	expect(await findKneeMriCost(user)).toHaveTextContent('$1,200.00');
});

test('expired reaches Home with the relink banner', async () => {
	const user = await launchAndLogIn('expired');

	await finishOnboarding(user);

	expect(screen.getByText('Your insurance link expired.')).toBeVisible();
});

test('outage sees an unknown deductible, not a met one', async () => {
	await launchLinked({ username: 'outage' });

	expect(await screen.findByText('Not known')).toBeVisible();
});

test('outage gets an estimate after entering the amounts met', async () => {
	const user = await launchAndLogIn('outage');
	await finishOnboarding(user);

	await enterAmounts(user, {
		'Deductible met so far, You': '1500',
		'Paid out of pocket so far, You': '1,860.00',
	});

	expect(await findKneeMriCost(user)).toHaveTextContent('$680.00');
});
