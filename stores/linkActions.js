import { deleteCurrentLink, fetchCurrentLink } from '@/api/links';
import { resetPlanQueries } from '@/api/queryClient';
import { storedLinkSchema } from '@/schemas/storedPlan';
import { getLink, useLinkStore } from '@/stores/link';
import { saveToken } from '@/stores/tokens';
import { removeBenefitFigures } from '@/stores/userData';

// Increases with each change and each request, so that a slow reply cannot undo a newer state.
let revision = 0;

const isSamePlan = (first, second) =>
	['id', 'planId', 'planYear'].every((field) => first?.[field] === second?.[field]);

/**
 * Makes the server's `response` the current link, and drops the data of a different plan.
 * @param {import('@/api/links').Schemas['LinkResponse'] | null} response
 */
export async function saveLink(response) {
	revision += 1;
	// Parsing drops `linkToken`, which belongs in secure storage only.
	const link = response && storedLinkSchema.parse(response);
	const previousLink = getLink();

	const writes = [
		saveToken('linkToken', response?.linkToken ?? null),
		useLinkStore.getState().saveEntry('current', link),
	];
	if (!isSamePlan(previousLink, link)) {
		writes.push(removeBenefitFigures());
		resetPlanQueries();
	}
	await Promise.all(writes);
}

/** Replaces the current link with the server's. */
export async function loadLink() {
	revision += 1;
	const requestRevision = revision;
	const response = await fetchCurrentLink();
	if (revision === requestRevision) {
		await saveLink(response);
	}
}

/** Reloads the link in the background. If that fails, the stored link stays in use. */
export function refreshLink() {
	loadLink().catch(() => {});
}

/** Records that the insurer rejected the link's token. */
export function markLinkExpired() {
	const link = getLink();
	if (link?.status === 'linked') {
		revision += 1;
		useLinkStore.getState().saveEntry('current', { ...link, status: 'expired' });
	}
}

/** Removes the link on the server and then on the phone. */
export async function unlinkInsurance() {
	await deleteCurrentLink();
	await saveLink(null);
}
