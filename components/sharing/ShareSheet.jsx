import { useRef } from 'react';
import { View } from 'react-native';

import { ShareCard } from '@/components/sharing/ShareCard';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { PageSheet, PageSheetBody } from '@/components/ui/page-sheet';
import { Text } from '@/components/ui/text';
import { useShareImage, useShareText } from '@/hooks/useShare';
import { buildProviderShare } from '@/lib/shares';

/** Previews the share `fields` of an estimate, and shares them as an image or as text. */
export function ShareSheet({ fields, isOpen, onClose }) {
	const cardRef = useRef(null);
	const shareImage = useShareImage();
	const shareText = useShareText();
	const buttons = (
		<>
			<Button icon="image-outline" label="Share image" onPress={() => shareImage(cardRef)} />
			<Button
				variant="secondary"
				label="Share as text"
				onPress={() => shareText(buildProviderShare(fields))}
			/>
		</>
	);

	return (
		<PageSheet isOpen={isOpen} title="Share estimate" onClose={onClose}>
			<PageSheetBody footer={buttons}>
				{/* The corners are rounded outside the captured view, so the image has none. */}
				<View className="overflow-hidden rounded-2xl">
					<View ref={cardRef} collapsable={false}>
						<ShareCard fields={fields} />
					</View>
				</View>
				<View className="flex-row items-center justify-center gap-1.5">
					<Icon name="lock-closed" size={14} />
					<Text variant="note" className="shrink">
						Your member ID and benefits are never shared.
					</Text>
				</View>
			</PageSheetBody>
		</PageSheet>
	);
}
