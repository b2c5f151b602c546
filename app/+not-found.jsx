import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { resetStack } from '@/lib/resetStack';
import { useHasPlan } from '@/stores/link';
import { useSessionStore } from '@/stores/session';

function getStartHref(user, hasPlan) {
	if (!user) {
		return '/welcome';
	}
	return hasPlan ? '/' : '/link';
}

export default function NotFoundScreen() {
	const user = useSessionStore((state) => state.user);
	const hasPlan = useHasPlan();

	return (
		<Screen>
			<EmptyState
				icon="compass-outline"
				title="We can’t find that page"
				message="The link may be mistyped or out of date."
			>
				<Button label="Go to start" onPress={() => resetStack(getStartHref(user, hasPlan))} />
			</EmptyState>
		</Screen>
	);
}
