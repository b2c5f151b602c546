import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError } from '@/api/ApiError';
import { fetchProviders } from '@/api/providers';
import { invalidatePlanQueries, queryClient } from '@/api/queryClient';
import { loadLinkedMember } from '@/tests/memberData';
import { pressControl } from '@/tests/pressControl';
import { renderResults, renderResultsPage } from '@/tests/renderResults';
import { buildApiError } from '@/tests/stubApi';

jest.mock('@/api/providers');
jest.mock('expo-router', () => jest.requireActual('@/tests/routerMock'));

beforeEach(() => loadLinkedMember());

const CARDIOLOGY = { kind: 'specialty', code: 'cardiology', label: 'Cardiology' };

describe('without providers', () => {
	test('"Expand radius" searches the next larger radius', async () => {
		await renderResultsPage({ rows: [] }, { radiusMiles: 10 });

		await pressControl('Expand radius');

		expect(router.setParams).toHaveBeenCalledWith(expect.objectContaining({ radiusMiles: 25 }));
	});

	test('"Change location" replaces "Expand radius" at 50 miles', async () => {
		await renderResultsPage({ rows: [] }, { radiusMiles: 50 });

		expect(screen.getByRole('button', { name: 'Change location' })).toBeOnTheScreen();
		expect(screen.queryByText('Expand radius')).not.toBeOnTheScreen();
	});
});

describe('an unknown term', () => {
	test('is not reported as an empty radius', async () => {
		await renderResultsPage({ rows: [], isTermMatched: false }, { term: 'hart' });

		expect(screen.getByText('No match for “hart”')).toBeOnTheScreen();
		expect(screen.queryByText(/No in-network providers/)).not.toBeOnTheScreen();
	});

	test('offers its near matches as searches', async () => {
		await renderResultsPage({ rows: [], isTermMatched: false, nearMatches: [CARDIOLOGY] });

		await pressControl('Cardiology');

		expect(router.replace.mock.lastCall[0].params).toMatchObject({ termCode: 'cardiology' });
	});

	test('that is a name may be out of network', async () => {
		await renderResultsPage({ rows: [], isTermMatched: false }, { kind: 'doctor' });

		expect(screen.getByText(/may be out of network/)).toBeOnTheScreen();
	});
});

describe('a failed search', () => {
	test.each([
		['timeout', 'This is taking too long'],
		['offline', 'No connection'],
		['server', 'Something went wrong'],
	])('of kind %s says "%s", never that there are no providers', async (kind, title) => {
		fetchProviders.mockRejectedValue(new ApiError(kind));

		await renderResults();

		expect(screen.getByText(title)).toBeOnTheScreen();
		expect(screen.queryByText(/No in-network providers/)).not.toBeOnTheScreen();
	});

	test.each([
		[429, 'too_many_requests', 'Too many attempts'],
		[503, 'network_unavailable', 'Your plan’s providers aren’t ready'],
		[503, 'insurer_unavailable', 'Your insurer isn’t responding'],
	])('with %d %s says "%s"', async (status, code, title) => {
		fetchProviders.mockRejectedValue(buildApiError(status, code));

		await renderResults();

		expect(screen.getByText(title)).toBeOnTheScreen();
	});

	test('runs again on Retry', async () => {
		fetchProviders.mockRejectedValueOnce(new ApiError('timeout'));
		await renderResultsPage();

		await pressControl('Retry');

		expect(await screen.findByText('Barton Creek Radiology')).toBeOnTheScreen();
	});
});

test('a failed refresh keeps the rows and labels them "may be out of date"', async () => {
	await renderResultsPage();
	fetchProviders.mockRejectedValue(new ApiError('server'));

	await act(invalidatePlanQueries);

	expect(await screen.findByText('may be out of date')).toBeOnTheScreen();
	expect(screen.getByText('$680.00')).toBeOnTheScreen();
});

test('a bookmarked search shows its snapshot offline', async () => {
	await renderResultsPage();
	await pressControl('Bookmark');
	screen.unmount();
	queryClient.clear();
	onlineManager.setOnline(false);
	fetchProviders.mockRejectedValue(new ApiError('offline'));

	await renderResults();

	expect(screen.getByText(/Showing what you saved/)).toBeOnTheScreen();
	expect(screen.getByText('$680.00')).toBeOnTheScreen();
});
