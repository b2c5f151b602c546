import { launchSignedOut, signInWithGoogle } from '@/e2e/support/launchApp';
import { linkLarkspur, finishOnboarding } from '@/e2e/support/onboarding';
import { findFigure } from '@/e2e/support/providers';
import { chooseLocation, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

test('a new member goes from Welcome to their own cost for an MRI near 78701', async () => {
	await launchSignedOut();

	await signInWithGoogle();
	await linkLarkspur('standard');
	await finishOnboarding();
	await chooseLocation('78701');
	await searchFor('MRI');
	await pressControl(/Barton Creek Radiology/);

	expect(await findFigure('Average price')).toHaveTextContent(/\$1,200\.00/);
	expect(await findFigure('Your estimated cost')).toHaveTextContent('$680.00');
	expect(await findFigure('Estimated plan payment')).toHaveTextContent(/\$520\.00/);
});
