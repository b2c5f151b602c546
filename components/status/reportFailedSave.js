import { showToast } from '@/components/ui/toast';

/** Tells the member that a write to the phone's storage failed. */
export function reportFailedSave() {
	showToast('Couldn’t save that change. Check that your phone has free space.', 'error');
}
