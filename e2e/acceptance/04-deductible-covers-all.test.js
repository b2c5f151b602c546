import { launchLinked } from '@/e2e/support/launchApp';
import { findFigure, openKneeMri } from '@/e2e/support/providers';
import { pressControl } from '@/tests/pressControl';

test('a $1,200 price with $2,000 of deductible costs $1,200.00, and the plan pays $0.00', async () => {
	await launchLinked({ username: 'unmet' });
	await openKneeMri();

	await pressControl('How we got this number');

	expect(await findFigure('Your estimated cost')).toHaveTextContent('$1,200.00');
	expect(await findFigure('Estimated plan payment')).toHaveAccessibleName(/: \$0\.00/);
});
