import { screen, userEvent } from '@testing-library/react-native';

/** Presses the control that has `name`, once it is on screen. */
export async function pressControl(name, role = 'button') {
	await userEvent.press(await screen.findByRole(role, { name }));
}
