import { screen } from '@testing-library/react-native';

import { pressControl, searchFor } from '@/e2e/support/search';

/** From Home, opens the facility that prices a knee MRI at $1,200. */
export async function openKneeMri(user) {
	await searchFor(user, 'knee MRI');
	await pressControl(user, /Barton Creek Radiology/);
	await screen.findByText('How we got this number');
}

/** Returns the figure, or the line of a breakdown, whose accessible label starts with `name`. */
export function findFigure(name) {
	return screen.findByLabelText(new RegExp(`^${name}`));
}
