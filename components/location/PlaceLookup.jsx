import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { describeFailure } from '@/lib/failureText';

/** The state of `lookup`, which `usePlaces` returns. Other props go to PlaceList. */
export function PlaceLookup({ lookup, ...listProps }) {
	const { places, error, isFetching, refetch } = lookup;

	if (places) {
		return places.length > 0 && <PlaceList places={places} {...listProps} />;
	}
	if (error && !isFetching) {
		return (
			<Banner
				icon="alert-circle"
				title="We couldn’t look that up."
				message={
					error.code === 'geocoder_unavailable' ? 'Try a ZIP code instead.' : describeFailure(error)
				}
				action={<Button label="Retry" size="small" onPress={() => refetch()} />}
			/>
		);
	}
	return (
		<SkeletonGroup label="Looking up the place">
			<Card className="h-12 justify-center">
				<Skeleton className="w-1/2" />
			</Card>
		</SkeletonGroup>
	);
}

export function PlaceList({ places, selectedPlace, onSelect }) {
	return (
		<ListGroup role="radiogroup">
			{places.map((place) => (
				<ListRow
					key={place.label}
					role="radio"
					aria-checked={place === selectedPlace}
					title={place.label}
					trailing={place === selectedPlace && <Icon name="checkmark" color="link" />}
					onPress={() => onSelect(place)}
				/>
			))}
		</ListGroup>
	);
}
