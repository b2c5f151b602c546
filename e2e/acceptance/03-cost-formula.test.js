import { launchLinked } from '@/e2e/support/launchApp';
import { findFigure, openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/tests/pressControl';

test('a $1,200 price with $500 of deductible, a $50 copay and 20% costs $680.00, and the plan pays $520.00', async () => {
	await launchLinked({ username: 'standard' });
	await openKneeMri();

	await pressControl('How we got this number');

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$680.00');
	expect(await findFigure('Toward your deductible')).toHaveAccessibleName(/: \$500\.00/);
	expect(await findFigure('Copay.*flat fee')).toHaveAccessibleName(/: \$50\.00/);
	expect(await findFigure('Coinsurance, 20%')).toHaveAccessibleName(/: \$130\.00/);
	expect(await findFigure('Estimated plan payment')).toHaveAccessibleName(/: \$520\.00/);
});
