import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fetchProviders } from '@/api/providers';
import { buildProviderPage } from '@/tests/fixtures/search';
import { loadLinkedMember } from '@/tests/memberData';
import { pressControl } from '@/tests/pressControl';
import { getLastSearchParams, renderResults, renderResultsPage } from '@/tests/renderResults';

jest.mock('@/api/providers');
jest.mock('expo-router', () => jest.requireActual('@/tests/routerMock'));

beforeEach(() => loadLinkedMember());

const MRI_MEMBERS = [
	{ code: '73721', label: 'Knee MRI, no contrast', variantLabel: 'Knee' },
	{ code: '70551', label: 'Brain MRI, no contrast', variantLabel: 'Brain' },
];

async function applyTwoFilters() {
	await pressControl('Filters');
	await pressControl('4.0+', 'radio');
	await pressControl('Leave out hospitals', 'switch');
	await pressControl('Show results');
}

test('opening Results takes one request', async () => {
	await renderResultsPage();

	expect(fetchProviders).toHaveBeenCalledTimes(1);
});

test('the end of the list loads the next page', async () => {
	fetchProviders
		.mockResolvedValueOnce(buildProviderPage({ nextCursor: 'page-2' }))
		.mockResolvedValueOnce(buildProviderPage({ rows: [{ id: 'next', name: 'Lakeside Imaging' }] }));
	await renderResults();

	fireEvent(screen.getByLabelText('Providers'), 'endReached');

	expect(await screen.findByText('Lakeside Imaging')).toBeOnTheScreen();
	expect(getLastSearchParams().cursor).toBe('page-2');
});

describe('the sort', () => {
	test.each([
		['service', 'cost'],
		['specialty', 'distance'],
		['doctor', 'distance'],
	])('of a %s search defaults to %s', async (kind, expected) => {
		await renderResultsPage({}, { kind });

		expect(getLastSearchParams().sort).toBe(expected);
	});

	test('by cost is offered only for a service', async () => {
		await renderResultsPage({}, { kind: 'specialty' });

		await pressControl('Sort: Distance');

		expect(screen.getByLabelText('Sort by')).toHaveTextContent('DistanceRating');
	});

	test('is sent to the server', async () => {
		await renderResultsPage();

		await pressControl('Sort: Cost');
		await pressControl('Rating', 'radio');

		expect(getLastSearchParams().sort).toBe('rating');
	});
});

describe('filters', () => {
	test('are sent to the server', async () => {
		await renderResultsPage();

		await applyTwoFilters();

		expect(getLastSearchParams()).toMatchObject({ minRating: 4, isHospital: false });
	});

	test('are counted on their chip', async () => {
		await renderResultsPage();

		await applyTwoFilters();

		expect(screen.getByRole('button', { name: 'Filters · 2' })).toBeOnTheScreen();
	});

	test('that match nobody can be cleared', async () => {
		await renderResultsPage();
		fetchProviders.mockResolvedValue(buildProviderPage({ rows: [] }));
		await applyTwoFilters();

		await pressControl('Clear filters');

		expect(await screen.findByText('Barton Creek Radiology')).toBeOnTheScreen();
	});
});

describe('a service group', () => {
	test('is titled with the service that is shown', async () => {
		await renderResultsPage({ groupMembers: MRI_MEMBERS }, { term: 'MRI', termCode: 'mri' });

		expect(screen.getByRole('heading', { name: 'Knee MRI, no contrast' })).toBeOnTheScreen();
	});

	test('has a chip that searches another of its services', async () => {
		await renderResultsPage({ groupMembers: MRI_MEMBERS });

		await pressControl('Brain');

		expect(router.setParams).toHaveBeenCalledWith(expect.objectContaining({ termCode: '70551' }));
	});
});

test('a map pin shows the card of its provider', async () => {
	const lakeside = { name: 'Lakeside Imaging', street: '1200 W 38th St', lat: 30.3 };
	await renderResultsPage({ rows: [{}, lakeside] });

	await pressControl('Map');
	await pressControl('Map pin: $680, 1200 W 38th St');

	expect(screen.getByTestId('provider-card')).toHaveTextContent(/Lakeside Imaging/);
});

test('a fourth provider cannot be selected for Compare', async () => {
	const names = ['First', 'Second', 'Third', 'Fourth'];
	await renderResultsPage({ rows: names.map((name) => ({ name })) });
	await pressControl('Compare');

	for (const name of names) {
		await pressControl(name, 'checkbox');
	}

	expect(screen.getByRole('checkbox', { name: 'Fourth' })).not.toBeChecked();
	expect(screen.getByText('You can compare up to 3 providers.')).toBeOnTheScreen();
});

test('Share sends the search and its costs', async () => {
	const adapters = await renderResultsPage();

	await pressControl('Share');

	expect(adapters.shareText.mock.lastCall[0]).toMatch(/Knee MRI.*Austin, TX.*\$680\.00/s);
});
