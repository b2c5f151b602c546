import { ScrollView } from 'react-native';

/** A full-width row of Chips that scrolls horizontally. Its padding contains their hit areas. */
export function ChipRow(props) {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			className="shrink-0 grow-0"
			contentContainerClassName="grow items-center gap-2 px-4 py-1.5"
			{...props}
		/>
	);
}
