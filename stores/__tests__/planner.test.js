import { renderHook } from '@testing-library/react-native';

import { MAX_PLANNER_ITEM_COUNT } from '@/lib/plannerItems';
import { buildPlannerSnapshot } from '@/lib/snapshots';
import { movePlannerItem, usePlannerItems, usePlannerSnapshotStore } from '@/stores/planner';
import { loadUserData, removeBenefitFigures } from '@/stores/userData';
import { USER } from '@/tests/fixtures/member';
import { buildPlannerResponse } from '@/tests/fixtures/planner';
import { loadLinkedMember, planService } from '@/tests/memberData';

function listServiceCodes() {
	return renderHook(usePlannerItems).result.current.map((item) => item.serviceCode);
}

async function planServices(codes) {
	for (const code of codes) {
		await planService({ code });
	}
}

beforeEach(loadLinkedMember);

test('a new order survives a restart', async () => {
	await planServices(['73721', '29881', '97110']);

	await movePlannerItem(2, 1);
	await loadUserData(USER.id);

	expect(listServiceCodes()).toEqual(['73721', '97110', '29881']);
});

test('an item past the limit is refused, and none is dropped', async () => {
	const codes = Array.from({ length: MAX_PLANNER_ITEM_COUNT }, (_, index) => `code-${index}`);
	await planServices(codes);

	const isAdded = await planService();

	expect(isAdded).toBe(false);
	expect(listServiceCodes()).toEqual(codes);
});

test('removing benefit figures keeps the stored total without its balances', async () => {
	const snapshot = buildPlannerSnapshot(buildPlannerResponse());
	await usePlannerSnapshotStore.getState().saveEntry('current', snapshot);

	await removeBenefitFigures();
	await loadUserData(USER.id);

	expect(usePlannerSnapshotStore.getState().entries.current).toMatchObject({
		thisYear: { yourCost: '680.00', deductibleAfter: null, oopMaxAfter: null },
		afterReset: { yourCost: '1200.00', deductibleAfter: null, oopMaxAfter: null },
	});
});
