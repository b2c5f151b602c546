import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useResetStack } from '@/hooks/useResetStack';
import { useLink } from '@/stores/link';
import { useSessionStore } from '@/stores/session';

function getStartScreen(user, link) {
	if (!user) {
		return '(auth)/welcome';
	}
	return link?.planId ? '(tabs)' : 'link/index';
}

export default function NotFoundScreen() {
	const resetStack = useResetStack();
	const user = useSessionStore((state) => state.user);
	const link = useLink();

	return (
		<Screen>
			<EmptyState
				icon="compass-outline"
				title="We can’t find that page"
				message="The link may be mistyped or out of date."
			>
				<Button label="Go to start" onPress={() => resetStack(getStartScreen(user, link))} />
			</EmptyState>
		</Screen>
	);
}
