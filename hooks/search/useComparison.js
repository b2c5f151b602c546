import { skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';

import { fetchQuote } from '@/api/providers';
import { buildPlanKey, queryClient } from '@/api/queryClient';

const COMPARISON_KEY = buildPlanKey('comparedRows');

/** Opens Compare with `{ search, summary, rows }`, which is too large for route parameters. */
export function openComparison(comparison) {
	queryClient.setQueryData(COMPARISON_KEY, comparison);
	router.push('/compare');
}

function buildQuoteQuery({ id, quote }) {
	return {
		queryKey: buildPlanKey('comparedQuote', id, quote?.serviceCode),
		queryFn: ({ signal }) => fetchQuote(id, { service: quote.serviceCode }, signal),
		enabled: quote !== null,
	};
}

/**
 * Returns what `openComparison` received, or null. Each row is quoted again, because the benefits
 * may have changed since it was selected.
 */
export function useComparison() {
	const { data: comparison } = useQuery({ queryKey: COMPARISON_KEY, queryFn: skipToken });
	const quotes = useQueries({ queries: comparison?.rows.map(buildQuoteQuery) ?? [] });

	if (!comparison) {
		return null;
	}
	const rows = comparison.rows.map((row, index) => {
		const { quote, estimate } = quotes[index].data ?? row;
		return { ...row, quote, estimate };
	});
	const isStale =
		comparison.summary.isStale ||
		quotes.some(({ data, isError }) => isError || data?.benefits.isStale);
	return { ...comparison, rows, isStale };
}
