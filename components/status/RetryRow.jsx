import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { TextLink } from '@/components/ui/text-link';

/** A failed section of a screen whose other content has loaded. */
export function RetryRow({ subject, onRetry, className }) {
	return (
		<ListGroup className={className}>
			<ListRow
				title={`Couldn’t load ${subject}.`}
				leading={<Icon name="alert-circle-outline" />}
				trailing={<TextLink label="Retry" onPress={() => onRetry()} />}
			/>
		</ListGroup>
	);
}
