import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { AlertDialog } from '@/components/ui/alert-dialog';
import { PageSheet } from '@/components/ui/page-sheet';

const onCloseOuter = jest.fn();
const onCloseInner = jest.fn();
const onCancel = jest.fn();

function NestedSheets({ isInnerOpen = true, isDialogOpen = true }) {
	return (
		<PageSheet isOpen title="Outer" onClose={onCloseOuter}>
			<PageSheet isOpen={isInnerOpen} title="Inner" onClose={onCloseInner}>
				<AlertDialog isOpen={isDialogOpen} title="Dialog" onCancel={onCancel} />
			</PageSheet>
		</PageSheet>
	);
}

const pressBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

test('nested sheets and dialogs share one native modal', () => {
	render(<NestedSheets />);

	expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('screen readers reach only the top layer', () => {
	render(<NestedSheets />);

	expect(screen.getByRole('heading')).toHaveTextContent('Dialog');
});

test('Back closes only the top layer', () => {
	render(<NestedSheets />);

	pressBack();

	expect(onCancel).toHaveBeenCalled();
	expect(onCloseInner).not.toHaveBeenCalled();
	expect(onCloseOuter).not.toHaveBeenCalled();
});

test('Back closes the outer sheet after the layers above it have closed together', () => {
	render(<NestedSheets />);
	screen.rerender(<NestedSheets isInnerOpen={false} isDialogOpen={false} />);

	pressBack();

	expect(onCloseOuter).toHaveBeenCalled();
});
