import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { openTab } from '@/e2e/support/account';
import { launchLinked, launchUnlinked } from '@/e2e/support/launchApp';
import { finishOnboarding, linkLarkspur } from '@/e2e/support/onboarding';
import { findFigure, openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/tests/pressControl';

async function launchAndLogIn(username) {
	await launchUnlinked();
	await linkLarkspur(username);
}

async function findKneeMriCost() {
	await openKneeMri();
	return findFigure('Your estimated cost');
}

async function enterAmounts(amounts) {
	await openTab('Benefits');
	await pressControl('Check and edit');
	for (const [label, text] of Object.entries(amounts)) {
		await userEvent.type(screen.getByLabelText(label), text);
	}
	await pressControl('Save');
	await waitFor(() => expect(screen.queryByText('Check your benefits')).toBeNull());
	await openTab('Home');
}

test.each([
	['standard', '$500 left'],
	['unmet', '$2,000 left'],
])('%s sees %s of the deductible on Home', async (username, expected) => {
	await launchLinked({ username });

	expect(await screen.findByText(expected)).toBeVisible();
});

test('capped pays only what is left of the out-of-pocket maximum', async () => {
	await launchLinked({ username: 'capped' });

	expect(await findKneeMriCost()).toHaveTextContent('$300.00');
});

test('family pays less once the family deductible is nearly met', async () => {
	await launchAndLogIn('family');
	await pressControl('Me and family', 'radio');
	await finishOnboarding();

	await enterAmounts({ 'Deductible met so far, Your family': '$3,900' });

	expect(await findKneeMriCost()).toHaveTextContent('$360.00');
});

test('unmatched picks a plan and gets its estimate', async () => {
	await launchAndLogIn('unmatched');

	await pressControl(/Deductible \$2,000/, 'radio');
	await pressControl('This is my plan');
	await finishOnboarding();

	expect(await findKneeMriCost()).toHaveTextContent('$1,200.00');
});

test('expired reaches Home with the relink banner', async () => {
	await launchAndLogIn('expired');

	await finishOnboarding();

	expect(screen.getByText('Your insurance link expired.')).toBeVisible();
});

test('outage sees an unknown deductible, not a met one', async () => {
	await launchLinked({ username: 'outage' });

	expect(await screen.findByText('Not known')).toBeVisible();
});

test('outage gets an estimate after entering the amounts met', async () => {
	await launchAndLogIn('outage');
	await finishOnboarding();

	await enterAmounts({
		'Deductible met so far, You': '1500',
		'Paid out of pocket so far, You': '1,860.00',
	});

	expect(await findKneeMriCost()).toHaveTextContent('$680.00');
});
