import { screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { fetchPlaces } from '@/api/geocode';
import { LocationSheet } from '@/components/location/LocationSheet';
import { createFakeAdapters } from '@/tests/createFakeAdapters';
import { pressControl } from '@/tests/pressControl';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError } from '@/tests/stubApi';

jest.mock('@/api/geocode');

const PORTLAND_OR = { label: 'Portland, OR', city: 'Portland, OR', lat: 45.5, lng: -122.7 };
const PORTLAND_ME = { label: 'Portland, ME', city: 'Portland, ME', lat: 43.7, lng: -70.3 };

const onSubmit = jest.fn();

function renderSheet(permission) {
	const sheet = (
		<LocationSheet isOpen area={{ place: null, radiusMiles: 25 }} onSubmit={onSubmit} />
	);
	return renderWithProviders(sheet, createFakeAdapters({ permission }));
}

const typePlace = (text) =>
	userEvent.type(screen.getByLabelText('Or type a place'), text, { submitEditing: true });

describe('a typed place', () => {
	test('is submitted with the chosen match and radius', async () => {
		fetchPlaces.mockResolvedValue([PORTLAND_OR, PORTLAND_ME]);
		renderSheet();

		await typePlace('Portland');
		await pressControl('Portland, ME', 'radio');
		await pressControl('10 mi', 'radio');
		await pressControl('Done');

		expect(onSubmit).toHaveBeenCalledWith({ place: PORTLAND_ME, radiusMiles: 10 });
	});

	test('without a match says "Location not found" and cannot be submitted', async () => {
		fetchPlaces.mockResolvedValue([]);
		renderSheet();

		await typePlace('00000');

		expect(await screen.findByText('Location not found')).toBeOnTheScreen();
		expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
	});

	test.each([
		[503, 'geocoder_unavailable', /Try a ZIP code instead/],
		[429, 'too_many_requests', /Wait a minute/],
	])('that fails with %d %s advises %s', async (status, code, advice) => {
		fetchPlaces.mockRejectedValue(buildApiError(status, code));
		renderSheet();

		await typePlace('12 Oak St');

		expect(await screen.findByText(advice)).toBeOnTheScreen();
	});

	test('is not reported as unknown when the lookup fails', async () => {
		fetchPlaces.mockRejectedValue(new ApiError('timeout'));
		renderSheet();

		await typePlace('78701');

		expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
		expect(screen.queryByText('Location not found')).not.toBeOnTheScreen();
	});
});

describe('"Use my location"', () => {
	test('shows the hint after a denial, without asking again', async () => {
		const { adapters } = renderSheet({ status: 'denied', canAskAgain: true });

		expect(await screen.findByText(/Location access is off. Type a place/)).toBeOnTheScreen();
		expect(adapters.location.requestPermission).not.toHaveBeenCalled();
	});

	test('asks again when it is pressed after a denial', async () => {
		const { adapters } = renderSheet({ status: 'denied', canAskAgain: true });

		await pressControl('Use my location');

		expect(adapters.location.requestPermission).toHaveBeenCalledTimes(1);
	});

	test('opens Settings when the system no longer allows asking', async () => {
		const { adapters } = renderSheet({ status: 'denied', canAskAgain: false });
		await screen.findByText(/Location access is off/);

		await pressControl('Use my location');

		expect(adapters.openSettings).toHaveBeenCalledTimes(1);
	});

	test('says so when the phone has no position', async () => {
		const { adapters } = renderSheet();
		adapters.location.getPosition.mockRejectedValue(new Error('Location services are disabled.'));

		await pressControl('Use my location');

		expect(await screen.findByText(/We couldn’t find your location/)).toBeOnTheScreen();
	});
});
