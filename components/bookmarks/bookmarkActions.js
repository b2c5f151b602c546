import { reportAddition } from '@/components/status/reportAddition';
import { reportFailedSave } from '@/components/status/reportFailedSave';
import { showUndoToast } from '@/components/ui/toast';
import { addBookmark, MAX_BOOKMARK_COUNT, removeBookmark } from '@/stores/bookmarks';

const LIMIT_MESSAGE = `You can save up to ${MAX_BOOKMARK_COUNT} bookmarks. Delete one to save this.`;

/** Adds `bookmark`, or tells the member why not. */
export function addToBookmarks(bookmark) {
	return reportAddition(addBookmark(bookmark), LIMIT_MESSAGE);
}

/** Removes `bookmark`, and offers to restore it. */
export function removeFromBookmarks(bookmark) {
	return removeBookmark(bookmark.id)
		.then(() => showUndoToast('Bookmark deleted.', () => addToBookmarks(bookmark)))
		.catch(reportFailedSave);
}
