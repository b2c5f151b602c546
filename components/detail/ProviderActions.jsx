import { ShareSheet } from '@/components/sharing/ShareSheet';
import { ActionTile, ActionTileRow } from '@/components/ui/action-tile';
import { useContactProvider } from '@/hooks/providers/useContactProvider';
import { useProviderShare } from '@/hooks/useShare';

function Action(props) {
	return <ActionTile labelClassName="font-medium text-link" {...props} />;
}

export function ProviderActions({ provider, cost, isBookmarked, onToggleBookmark }) {
	const { callProvider, openDirections } = useContactProvider();
	const { share, sheetProps } = useProviderShare(provider, cost);

	return (
		<ActionTileRow>
			{provider.phone ? (
				<Action icon="call" label="Call" onPress={() => callProvider(provider)} />
			) : null}
			<Action icon="navigate" label="Directions" onPress={() => openDirections(provider)} />
			<Action icon="share-outline" label="Share" onPress={share} />
			<Action
				icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
				label="Bookmark"
				aria-selected={isBookmarked}
				onPress={onToggleBookmark}
			/>
			<ShareSheet {...sheetProps} />
		</ActionTileRow>
	);
}
