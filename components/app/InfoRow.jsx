import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';

/** A row of a ListGroup that explains one point in a few sentences. */
export function InfoRow({ icon, title, text }) {
	return (
		<ListRow title={title} leading={<IconTile icon={icon} />} className="items-start gap-3 py-3.5">
			<Text variant="muted" className="mt-0.5 text-md">
				{text}
			</Text>
		</ListRow>
	);
}
