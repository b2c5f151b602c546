// For tests that mock `@/api/providers`.
import { ApiError } from '@/api/ApiError';
import { fetchComparison, fetchProviderServices, fetchQuote, fetchReviews } from '@/api/providers';
import { buildQuoteResponse } from '@/tests/estimateBuilders';

/** Answers the quote of the knee MRI, and every other request about its provider with no items. */
export function stubProviderApi() {
	fetchQuote.mockResolvedValue(buildQuoteResponse());
	fetchComparison.mockResolvedValue({ priceLevel: null, cheaperOption: null });
	fetchProviderServices.mockResolvedValue({ items: [], totalCount: 0, nextCursor: null });
	fetchReviews.mockResolvedValue({ items: [], nextCursor: null });
}

export function buildServerError(status, code) {
	return new ApiError('server', { status, data: { code } });
}
