import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';

export function SelectionMark({ isSelected }) {
	return isSelected ? (
		<Icon name="checkmark-circle" size={24} color="link" />
	) : (
		<Icon name="ellipse-outline" size={24} />
	);
}

/** A ListRow that is one option of a single choice. */
export function RadioRow({ isSelected, ...props }) {
	return (
		<ListRow
			role="radio"
			aria-checked={isSelected}
			trailing={<SelectionMark isSelected={isSelected} />}
			{...props}
		/>
	);
}
