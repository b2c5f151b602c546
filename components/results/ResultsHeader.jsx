import { ChoiceChips } from '@/components/ui/choice-chips';
import { IconButton } from '@/components/ui/icon-button';
import { StackHeader } from '@/components/ui/stack-header';
import { useCanSearch } from '@/hooks/search/useCanSearch';
import { useShareText } from '@/hooks/useShare';
import { describeSearchArea } from '@/lib/search/searches';
import { buildSearchShare } from '@/lib/shares';

/** The native header, and below it a chip for each service in the same group. */
export function ResultsHeader({ search, results, onChangeSearch }) {
	const canSearch = useCanSearch();
	const { status, rows, summary } = results;
	const members = summary?.groupMembers ?? [];
	const findMember = (code) => members.find((member) => member.code === code);
	// While a chip's rows load, `summary` is still that of the previous chip.
	const selectedMember = findMember(search.termCode) ?? findMember(summary?.termCode);
	const hasActions = status === 'loading' || rows.length > 0;

	return (
		<>
			<StackHeader
				title={selectedMember?.label ?? summary?.label ?? search.term}
				subtitle={describeSearchArea(search)}
				actions={hasActions && <HeaderActions search={search} results={results} />}
			/>
			{members.length > 1 && status !== 'snapshot' && (
				<ChoiceChips
					options={members.map(({ code, variantLabel }) => ({ value: code, label: variantLabel }))}
					value={selectedMember.code}
					disabled={!canSearch}
					onChange={(code) => onChangeSearch({ term: findMember(code).label, termCode: code })}
				/>
			)}
		</>
	);
}

function HeaderActions({ search, results: { rows, summary, bookmark } }) {
	const shareText = useShareText();

	return (
		<>
			<IconButton
				icon="share-outline"
				label="Share"
				disabled={rows.length === 0}
				onPress={() => shareText(buildSearchShare(search, summary, rows))}
			/>
			<IconButton
				icon={bookmark.isBookmarked ? 'bookmark' : 'bookmark-outline'}
				label="Bookmark"
				aria-selected={bookmark.isBookmarked}
				disabled={rows.length === 0}
				onPress={bookmark.toggle}
			/>
		</>
	);
}
