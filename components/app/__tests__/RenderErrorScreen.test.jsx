import { screen, userEvent } from '@testing-library/react-native';
import { hide } from 'expo-splash-screen';

import { RenderErrorScreen } from '@/components/app/RenderErrorScreen';
import { renderWithProviders } from '@/tests/renderWithProviders';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

test('an error during launch is not hidden behind the splash screen', () => {
	renderWithProviders(<RenderErrorScreen />);

	expect(hide).toHaveBeenCalled();
});

test('Try again remounts the app', async () => {
	const retry = jest.fn();
	renderWithProviders(<RenderErrorScreen retry={retry} />);

	await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

	expect(retry).toHaveBeenCalled();
});
