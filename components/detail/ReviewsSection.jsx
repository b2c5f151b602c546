import { ReviewRow } from '@/components/detail/ReviewRow';
import { RetryRow } from '@/components/status/RetryRow';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useReviews } from '@/hooks/providers/useProviderQueries';

export function ReviewsSection({ providerId }) {
	const query = useReviews(providerId);

	return (
		<>
			<SectionHeading title="Reviews" />
			<ReviewList query={query} />
			{query.hasNextPage && <MoreButton query={query} />}
		</>
	);
}

function ReviewList({ query }) {
	if (query.isPending) {
		return <ListSkeleton label="Loading reviews" rowCount={2} />;
	}
	if (!query.data) {
		return <RetryRow subject="reviews" onRetry={query.refetch} />;
	}
	return (
		<ListGroup>
			{query.data.length === 0 && (
				<ListRow title="No reviews yet" leading={<Icon name="chatbubble-outline" />} />
			)}
			{query.data.map((review) => (
				<ReviewRow key={review.id} review={review} />
			))}
		</ListGroup>
	);
}

function MoreButton({ query }) {
	if (query.isFetchNextPageError && !query.isFetchingNextPage) {
		return <RetryRow subject="more reviews" onRetry={query.fetchNextPage} />;
	}
	return (
		<Button
			label="More"
			variant="secondary"
			isLoading={query.isFetchingNextPage}
			onPress={() => query.fetchNextPage()}
		/>
	);
}
