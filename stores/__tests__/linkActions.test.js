import { buildPlanKey, queryClient } from '@/api/queryClient';
import { useBenefitsStore } from '@/stores/benefits';
import { getLink } from '@/stores/link';
import { loadLink, saveLink, unlinkInsurance } from '@/stores/linkActions';
import { getTokens } from '@/stores/tokens';
import { buildBenefits, buildLink } from '@/tests/fixtures/member';
import { buildApiError, signInLinkedUser, stubApi } from '@/tests/stubApi';

jest.mock('@/api/client');

const QUOTE_KEY = buildPlanKey('quote');

beforeEach(async () => {
	await signInLinkedUser();
	await useBenefitsStore.getState().saveEntry('current', buildBenefits());
	queryClient.setQueryData(QUOTE_KEY, { yourCost: '680.00' });
});

test.each([{ id: 'link-2' }, { planId: 'plan-2' }, { planYear: 2028 }])(
	'a link with %o drops the plan data',
	async (change) => {
		await saveLink(buildLink(change));

		expect(queryClient.getQueryData(QUOTE_KEY)).toBeUndefined();
		expect(useBenefitsStore.getState().entries).toEqual({});
	},
);

test('a link that only expired keeps the plan data', async () => {
	await saveLink(buildLink({ status: 'expired' }));

	expect(queryClient.getQueryData(QUOTE_KEY)).toEqual({ yourCost: '680.00' });
	expect(useBenefitsStore.getState().entries).toHaveProperty('current');
});

test('a link that the server no longer has is removed with its token', async () => {
	stubApi({ 'GET /links/current': buildApiError(404, 'link_not_found') });

	await loadLink();

	expect(getLink()).toBeNull();
	expect(getTokens().linkToken).toBeNull();
});

test('a slow reload does not replace a newer link', async () => {
	const reload = loadLink();

	await saveLink(buildLink({ id: 'link-2' }));
	await reload;

	expect(getLink().id).toBe('link-2');
});

test('a failed unlink keeps the link', async () => {
	stubApi({ 'DELETE /links/current': buildApiError(503, 'service_unavailable') });

	await expect(unlinkInsurance()).rejects.toThrow();

	expect(getLink().id).toBe('link-1');
});
