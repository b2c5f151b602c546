// For tests that mock `@/api/providers`.
import { act, waitFor } from '@testing-library/react-native';

import { fetchComparison, fetchProviderServices, fetchQuote, fetchReviews } from '@/api/providers';
import { queryClient } from '@/api/queryClient';
import { buildQuoteResponse } from '@/tests/fixtures/estimates';

/** Answers the quote of the knee MRI, and every other request about its provider with no items. */
export function stubProviderApi() {
	fetchQuote.mockResolvedValue(buildQuoteResponse());
	fetchComparison.mockResolvedValue({ priceLevel: null, cheaperOption: null });
	fetchProviderServices.mockResolvedValue({ items: [], totalCount: 0, nextCursor: null });
	fetchReviews.mockResolvedValue({ items: [], nextCursor: null });
}

/** Waits until every request of the rendered screen has ended. */
export async function waitForRequests() {
	await waitFor(() => expect(queryClient.isFetching()).toBe(0));
	// React Query notifies components in a later task.
	await act(() => jest.advanceTimersByTimeAsync(0));
}
