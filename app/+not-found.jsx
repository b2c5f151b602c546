import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useResetStack } from '@/hooks/useResetStack';
import { useHasPlan } from '@/stores/link';
import { useSessionStore } from '@/stores/session';

function getStartScreen(user, hasPlan) {
	if (!user) {
		return '(auth)/welcome';
	}
	return hasPlan ? '(tabs)' : 'link/index';
}

export default function NotFoundScreen() {
	const resetStack = useResetStack();
	const user = useSessionStore((state) => state.user);
	const hasPlan = useHasPlan();

	return (
		<Screen>
			<EmptyState
				icon="compass-outline"
				title="We can’t find that page"
				message="The link may be mistyped or out of date."
			>
				<Button label="Go to start" onPress={() => resetStack(getStartScreen(user, hasPlan))} />
			</EmptyState>
		</Screen>
	);
}
