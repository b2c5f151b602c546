import { screen } from '@testing-library/react-native';

import { searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

/** From Home, opens the facility that prices a knee MRI at $1,200. */
export async function openKneeMri() {
	await searchFor('knee MRI');
	await pressControl(/Barton Creek Radiology/);
	await screen.findByText('How we got this number');
}

/** Returns the figure, or the line of a breakdown, whose accessible label starts with `name`. */
export function findFigure(name) {
	return screen.findByLabelText(new RegExp(`^${name}`));
}
