import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { createMemberClient, linkMember, setInsurerFault } from '@/dev/testMembers';
import { launchLinked, launchUnlinked } from '@/e2e/support/launchApp';

async function launchAtHome() {
	const app = await launchLinked();
	await screen.findByText('$500 left');
	return app;
}

test('a link that expires on another phone shows the banner here', async () => {
	const { client, grant } = await launchAtHome();

	await setInsurerFault(grant, 'rejected');
	await client.get('/benefits?refresh=true', { validateStatus: (status) => status === 401 });

	expect(await screen.findByText('Your insurance link expired.')).toBeVisible();
});

test('a correction on another phone updates the deductible here', async () => {
	const { client } = await launchAtHome();

	await client.patch('/benefits', { deductibleMet: '1900.00' });

	expect(await screen.findByText('$100 left')).toBeVisible();
});

test('unlinking on another phone opens Link Insurance here', async () => {
	const { client } = await launchAtHome();

	await client.delete('/links/current');

	expect(await screen.findByText('Link your insurance')).toBeVisible();
});

test('deleting the account on another phone opens Welcome here', async () => {
	const { client } = await launchAtHome();

	await client.delete('/account');

	expect(await screen.findByText('Continue with Google')).toBeVisible();
});

test('linking on another phone opens Home here', async () => {
	const subject = randomUUID();
	await launchUnlinked({ subject });

	await linkMember(await createMemberClient(subject), 'standard');

	expect(await screen.findByText('Find care')).toBeVisible();
});
