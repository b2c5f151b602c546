import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { SignInButtons } from '@/components/welcome/SignInButtons';
import { WelcomeIllustration } from '@/components/welcome/WelcomeIllustration';
import { cn } from '@/lib/cn';
import { useSessionStore } from '@/stores/session';

const MIN_REGULAR_HEIGHT = 720;

export default function WelcomeScreen() {
	const { height, fontScale } = useWindowDimensions();
	const isCompact = height / fontScale < MIN_REGULAR_HEIGHT;
	const hasExpired = useSessionStore((state) => state.hasExpired);

	return (
		<Screen variant="full" className={isCompact ? 'pt-2' : 'gap-6 pt-5'}>
			<View className="flex-row items-center gap-2.5">
				<Logo size={isCompact ? 32 : 40} />
				<Text className="font-bold text-2xl">Forecost</Text>
			</View>
			<View className={isCompact ? 'gap-1.5' : 'mt-2 gap-3'}>
				<Text variant="title" className={cn(!isCompact && 'text-4xl')}>
					Know your cost before you book.
				</Text>
				<Text variant="muted" className={cn(!isCompact && 'text-[17px] leading-[23px]')}>
					See what scans, tests and visits will cost with your own insurance, at in-network
					providers near you.
				</Text>
			</View>
			<WelcomeIllustration isCompact={isCompact} />
			<View className="gap-2.5">
				{hasExpired && (
					<Banner icon="time" title="Your session expired." message="Sign in again to continue." />
				)}
				<SignInButtons />
				<View className="items-center">
					<Text variant="note" className="text-center">
						Free, with no ads or purchases.
					</Text>
					<TextLink
						label="How we protect your data"
						size="small"
						onPress={() => router.push('/privacy')}
					/>
				</View>
			</View>
		</Screen>
	);
}
