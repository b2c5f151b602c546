import { onlineManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';
import { fetchEstimates } from '@/api/estimates';
import PlannerScreen from '@/app/(tabs)/planner';
import { buildItemEstimate, buildPlannerResponse } from '@/tests/fixtures/planner';
import { bookmarkProvider, endPlanYear, loadLinkedMember, planService } from '@/tests/memberData';
import { pressControl } from '@/tests/pressControl';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { resetMemory } from '@/tests/resetMemory';

jest.mock('@/api/estimates');
jest.mock('expo-router', () => ({}));

const MRI_LABEL = 'Knee MRI, no contrast';

const findTotal = () => screen.findByLabelText(/^Your estimated total/);
const queryTotal = () => screen.queryByLabelText(/^Your estimated total/);

async function renderPlannedMri() {
	await planService();
	renderWithProviders(<PlannerScreen />);
	await findTotal();
}

async function restartOffline() {
	screen.unmount();
	resetMemory();
	onlineManager.setOnline(false);
	fetchEstimates.mockRejectedValue(new ApiError('offline'));
	await loadLinkedMember();
	renderWithProviders(<PlannerScreen />);
}

beforeEach(async () => {
	fetchEstimates.mockImplementation(async (items) =>
		buildPlannerResponse({ items: items.map(buildItemEstimate) }),
	);
	await loadLinkedMember();
});

test('adds a bookmarked service from the + button', async () => {
	await bookmarkProvider();
	renderWithProviders(<PlannerScreen />);

	await pressControl('Add a service');
	await pressControl(`Add ${MRI_LABEL} at Barton Creek Radiology`);

	expect(await findTotal()).toHaveTextContent('$680.00');
});

test('shows the balances afterwards', async () => {
	await renderPlannedMri();

	expect(screen.getByText('$4,960 left')).toBeOnTheScreen();
});

test('shows the total after the plan resets', async () => {
	await renderPlannedMri();

	await userEvent.press(screen.getByRole('radio', { name: 'After Jan 1, 2028' }));

	expect(await findTotal()).toHaveTextContent('$1,200.00');
});

test('estimates the items again in their new order', async () => {
	await planService({ code: '97110', label: 'Physical therapy' });
	await renderPlannedMri();

	await pressControl('Edit');
	await pressControl(`Move ${MRI_LABEL} earlier`);

	const [items] = fetchEstimates.mock.lastCall;
	expect(items.map((item) => item.serviceCode)).toEqual(['73721', '97110']);
});

test('removes an item', async () => {
	await renderPlannedMri();

	await pressControl('Edit');
	await pressControl(`Remove ${MRI_LABEL}`);

	expect(screen.getByText('Nothing planned yet.')).toBeOnTheScreen();
});

test('Undo restores a removed item at its position', async () => {
	await planService({ code: '97110', label: 'Physical therapy' });
	await renderPlannedMri();
	await pressControl('Edit');
	await pressControl('Remove Physical therapy');

	await pressControl('Undo');

	expect(screen.getByRole('button', { name: 'Move Physical therapy earlier' })).toBeDisabled();
});

test('hides the old total while a new quantity is estimated', async () => {
	await renderPlannedMri();
	fetchEstimates.mockReturnValue(new Promise(() => {}));

	await pressControl('Edit');
	await pressControl(`Increase quantity of ${MRI_LABEL}`);

	expect(queryTotal()).toBeNull();
});

test('marks an item that left the network, and shows no $0 for it', async () => {
	const items = [buildItemEstimate({ status: 'out_of_network', yourCost: null })];
	fetchEstimates.mockResolvedValue(
		buildPlannerResponse({ items, excludedItemCount: 1, yourCost: '0.00' }),
	);
	await planService();

	renderWithProviders(<PlannerScreen />);

	expect(await screen.findByText('Not counted: not in your network')).toBeOnTheScreen();
	expect(screen.queryByText('$0.00')).toBeNull();
});

test('does not show the stored total of a plan year that has ended', async () => {
	await renderPlannedMri();
	await endPlanYear();

	await restartOffline();

	expect(queryTotal()).toBeNull();
});

describe('after a cold start offline', () => {
	beforeEach(async () => {
		await renderPlannedMri();
		await restartOffline();
	});

	test('shows the stored total, labelled "may be out of date"', async () => {
		expect(await findTotal()).toHaveTextContent('$680.00');
		expect(screen.getByText('may be out of date')).toBeOnTheScreen();
	});

	test('hides the stored total once the list changes', async () => {
		await pressControl('Edit');
		await pressControl(`Increase quantity of ${MRI_LABEL}`);

		expect(queryTotal()).toBeNull();
		expect(screen.getByText('Your list is saved, but we can’t total it now.')).toBeOnTheScreen();
	});
});
