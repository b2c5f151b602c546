import { reportFailedSave } from '@/components/status/reportFailedSave';
import { showToast } from '@/components/ui/toast';

/**
 * Tells the member if an addition to a list failed or was refused. Returns whether it succeeded.
 * @param {Promise<boolean>} addition Resolves to false if the list is full.
 * @param {string} limitMessage
 */
export async function reportAddition(addition, limitMessage) {
	try {
		const isAdded = await addition;
		if (!isAdded) {
			showToast(limitMessage, 'error');
		}
		return isAdded;
	} catch {
		reportFailedSave();
		return false;
	}
}
