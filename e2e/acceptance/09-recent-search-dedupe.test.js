import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { launchLinked } from '@/e2e/support/launchApp';
import { findProviderCards, searchFor } from '@/e2e/support/search';

test('a search that runs twice is one recent search, at the top', async () => {
	await launchLinked();

	for (const term of ['MRI', 'X-ray', 'MRI']) {
		await searchFor(term);
		await findProviderCards();
		act(() => router.back());
	}

	const rows = within(await screen.findByLabelText('Recent searches')).getAllByRole('button');
	expect(rows).toHaveLength(2);
	expect(rows[0]).toHaveTextContent(/MRI/);
	expect(rows[1]).toHaveTextContent(/X-ray/);
});
