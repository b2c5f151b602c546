import { renderHookAsync, waitFor } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';

import { useBenefits } from '@/hooks/benefits/useBenefits';
import { useBenefitsStore } from '@/stores/benefits';
import { buildBenefits } from '@/tests/fixtures/member';
import { createWrapper } from '@/tests/renderWithProviders';
import { buildApiError, signInLinkedUser, stubApi } from '@/tests/stubApi';

jest.mock('@/api/client');

const PENDING_REPLY = new Promise(() => {});

async function renderBenefits({ stored = buildBenefits(), reply }) {
	await signInLinkedUser();
	await useBenefitsStore.getState().saveEntry('current', stored);
	stubApi({ 'GET /benefits': reply });
	const { result } = await renderHookAsync(useBenefits, { wrapper: createWrapper() });
	return result;
}

test('returns the stored copy while the request is pending', async () => {
	const result = await renderBenefits({ reply: PENDING_REPLY });

	expect(result.current).toMatchObject({
		benefits: { deductibleRemaining: '500.00' },
		isStale: false,
	});
});

test('replaces the stored copy with the reply', async () => {
	const result = await renderBenefits({ reply: buildBenefits({ deductibleRemaining: '0.00' }) });

	await waitFor(() => expect(result.current.benefits.deductibleRemaining).toBe('0.00'));

	expect(useBenefitsStore.getState().entries.current.deductibleRemaining).toBe('0.00');
});

test('marks the stored copy as stale when the request fails', async () => {
	const result = await renderBenefits({ reply: buildApiError(503, 'service_unavailable') });

	await waitFor(() => expect(result.current.isStale).toBe(true));
});

test('marks a copy older than 24 hours as stale until the reply arrives', async () => {
	const stored = buildBenefits({ fetchedAt: subHours(new Date(), 25).toISOString() });

	const result = await renderBenefits({ stored, reply: PENDING_REPLY });

	expect(result.current.isStale).toBe(true);
});

test('does not use the copy of a plan year that has ended', async () => {
	const stored = buildBenefits({ resetsOn: '2020-01-01' });

	const result = await renderBenefits({ stored, reply: PENDING_REPLY });

	expect(result.current.benefits).toBeNull();
});
