import * as Dialog from '@rn-primitives/alert-dialog';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SheetOverlay, useIsInSheet } from '@/components/ui/sheet-layers';
import { Text } from '@/components/ui/text';

/** Confirms a destructive action. To show it above a PageSheet, render it among its children. */
export function AlertDialog({
	isOpen,
	title,
	message,
	confirmLabel,
	cancelLabel = 'Cancel',
	isLoading = false,
	onConfirm,
	onCancel,
}) {
	const Container = useIsInSheet() ? SheetOverlay : DialogModal;

	return (
		<Container isOpen={isOpen} onClose={onCancel}>
			<ScrollView
				className="bg-black/60"
				contentContainerClassName="grow items-center justify-center px-6 py-16"
				alwaysBounceVertical={false}
			>
				<Dialog.Root open={isOpen} onOpenChange={onCancel} className="w-full max-w-[320px]">
					<Dialog.Content forceMount className="gap-3 rounded-2xl bg-background p-[22px]">
						<Dialog.Title asChild>
							<Text variant="heading">{title}</Text>
						</Dialog.Title>
						<Dialog.Description asChild>
							<Text variant="muted">{message}</Text>
						</Dialog.Description>
						<View className="mt-1 gap-3">
							<Button
								label={confirmLabel}
								variant="destructive"
								isLoading={isLoading}
								onPress={onConfirm}
							/>
							<Button
								label={cancelLabel}
								variant="secondary"
								disabled={isLoading}
								onPress={onCancel}
							/>
						</View>
					</Dialog.Content>
				</Dialog.Root>
			</ScrollView>
		</Container>
	);
}

function DialogModal({ isOpen, onClose, children }) {
	return (
		<Modal visible={isOpen} transparent animationType="fade" onRequestClose={onClose}>
			{children}
		</Modal>
	);
}
