import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { BenefitsSheet } from '@/components/benefits/BenefitsSheet';
import { buildBenefits, buildCategoryBenefit } from '@/tests/fixtures/member';
import { renderWithProviders } from '@/tests/renderWithProviders';
import { buildApiError, getSentBodies, signInLinkedUser, stubApi } from '@/tests/stubApi';

jest.mock('@/api/client');

const DEDUCTIBLE_MET = 'Deductible met so far, You';

const onClose = jest.fn();
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openSheet({ benefits = buildBenefits(), patchReply = benefits, category } = {}) {
	await signInLinkedUser();
	stubApi({ 'GET /benefits': benefits, 'PATCH /benefits': patchReply });
	renderWithProviders(<BenefitsSheet isOpen category={category} onClose={onClose} />);
	await screen.findByRole('button', { name: 'Save' });
}

async function submitPatch(buttonName = 'Save') {
	await pressButton(buttonName);
	await waitFor(() => expect(onClose).toHaveBeenCalled());
	return getSentBodies('PATCH /benefits')[0];
}

describe('amounts', () => {
	test('sends only the amount that changed', async () => {
		await openSheet();

		enterText(DEDUCTIBLE_MET, '$1,800');

		expect(await submitPatch()).toEqual({ coverageType: 'self', deductibleMet: '1800.00' });
	});

	test('family coverage adds the family amounts', async () => {
		await openSheet();

		await userEvent.press(screen.getByRole('radio', { name: 'Me and family' }));
		enterText('Deductible met so far, Your family', '3900');

		expect(await submitPatch()).toEqual({ coverageType: 'family', familyDeductibleMet: '3900.00' });
	});

	test('Undo returns a corrected amount to the insurer’s figure', async () => {
		const benefits = buildBenefits();
		benefits.member.deductible.metSource = 'member';
		await openSheet({ benefits });

		await pressButton(/^Undo/);

		expect(await submitPatch()).toEqual({ coverageType: 'self', deductibleMet: null });
	});

	test('asks for a deductible that the plan does not list', async () => {
		const benefits = buildBenefits();
		Object.assign(benefits.member.deductible, { total: null, totalSource: null });
		await openSheet({ benefits });

		enterText(/Yearly deductible/, '3000');

		expect(await submitPatch()).toEqual({ coverageType: 'self', deductibleTotal: '3000.00' });
	});

	test.each([
		['1,50', 'Enter dollars and cents, like 25 or 1,500.00.'],
		['15000', 'That’s more than your plan’s $2,000.'],
		['2000000', 'Enter $1,000,000 or less.'],
	])('refuses %j with "%s"', async (text, expected) => {
		await openSheet();

		enterText(DEDUCTIBLE_MET, text);
		await pressButton('Save');

		expect(await screen.findByText(expected)).toBeVisible();
		expect(getSentBodies('PATCH /benefits')).toEqual([]);
	});

	test('a failed save is reported and keeps the typed text', async () => {
		await openSheet({ patchReply: buildApiError(503, 'service_unavailable') });

		enterText(DEDUCTIBLE_MET, '1800');
		await pressButton('Save');

		expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
		expect(screen.getByLabelText(DEDUCTIBLE_MET)).toHaveDisplayValue('1800');
	});
});

describe('closing', () => {
	test('asks before it discards typed text', async () => {
		await openSheet();

		enterText(DEDUCTIBLE_MET, '1800');
		await pressButton('Close');

		expect(screen.getByText('Discard your changes?')).toBeVisible();
		expect(onClose).not.toHaveBeenCalled();
	});

	test('closes at once without changes', async () => {
		await openSheet();

		await pressButton('Close');

		expect(onClose).toHaveBeenCalled();
	});
});

describe('a category’s rule', () => {
	const openRule = (overrides) =>
		openSheet({
			category: 'imaging',
			benefits: buildBenefits({ rules: [buildCategoryBenefit(overrides)] }),
		});

	test('sends the corrected rule', async () => {
		await openRule();

		enterText('Copay', '75');

		expect((await submitPatch()).rules).toEqual({
			imaging: {
				isCovered: true,
				copay: '75.00',
				coinsurancePct: '20.00',
				deductibleApplies: true,
			},
		});
	});

	test('an empty field of an unknown rule is not saved as zero', async () => {
		await openRule({ rule: null, source: null });

		enterText('Copay', '75');
		await pressButton('Save');

		expect(await screen.findByText('Enter a percent from 0 to 100.')).toBeVisible();
	});

	test('care that is not covered needs no amounts', async () => {
		await openRule({ rule: null, source: null });

		await userEvent.press(screen.getByRole('switch', { name: 'Covered by my plan' }));

		expect((await submitPatch()).rules.imaging.isCovered).toBe(false);
	});

	test('a corrected rule can return to the plan’s', async () => {
		await openRule({ source: 'member' });

		expect(await submitPatch('Return to my plan’s figures')).toEqual({ rules: { imaging: null } });
	});
});
