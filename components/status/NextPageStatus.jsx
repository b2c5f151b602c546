import { ActivityIndicator } from 'react-native';

import { RetryRow } from '@/components/status/RetryRow';

/** The footer of a list whose infinite `query` has a next page. `subject` names its items. */
export function NextPageStatus({ query, subject, retryClassName }) {
	if (query.isError && !query.isFetching) {
		return (
			<RetryRow
				subject={`more ${subject}`}
				className={retryClassName}
				onRetry={query.fetchNextPage}
			/>
		);
	}
	return <ActivityIndicator aria-label={`Loading more ${subject}`} className="h-16" />;
}
