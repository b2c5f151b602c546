import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { shareImage, shareText } from '@/adapters/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test('shareText passes the message to the system share sheet', async () => {
	jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

	await shareText('Knee MRI');

	expect(Share.share).toHaveBeenCalledWith({ message: 'Knee MRI' });
});

test.each(['/cache/card.png', 'file:///cache/card.png'])(
	'shareImage shares the capture %s as a file URL',
	async (capturePath) => {
		captureRef.mockResolvedValue(capturePath);

		await shareImage({ current: {} });

		expect(shareAsync).toHaveBeenCalledWith(
			'file:///cache/card.png',
			expect.objectContaining({ mimeType: 'image/png' }),
		);
	},
);
