import { screen } from '@testing-library/react-native';

import { launchLinked, openRoute } from '@/e2e/support/launchApp';
import { findProviderCards, pressControl, searchFor } from '@/e2e/support/search';

test.each(['zz 50% & q=1 #2', 'zz/(q)?[x]+%41'])(
	'the term "%s" reaches Results unchanged',
	async (term) => {
		const { user } = await launchLinked();

		await searchFor(user, term, 'Doctor');

		expect(await screen.findByText(`No match for “${term}”`)).toBeOnTheScreen();
	},
);

test('a provider without a price is last when sorting by cost', async () => {
	const { user } = await launchLinked();

	await searchFor(user, 'MRI');

	expect((await findProviderCards()).at(-1)).toHaveTextContent(/Estimate unavailable/);
});

test('a group chip replaces the results with those of its service', async () => {
	const { user } = await launchLinked();
	await searchFor(user, 'colonoscopy');
	await screen.findByText(/You pay \$0 at every provider/);

	await pressControl(user, 'Diagnostic');

	expect(await screen.findByText(/on the typical cost/)).toBeOnTheScreen();
});

test('a link to Results with invalid parameters opens Home', async () => {
	await launchLinked();

	openRoute('/results?term=MRI&radiusMiles=7');

	expect(await screen.findByText('Find care')).toBeOnTheScreen();
	expect(screen).toHavePathname('/');
});

test('a bookmarked search reopens with its sort and filters', async () => {
	const { user, adapters } = await launchLinked();
	await searchFor(user, 'knee MRI');
	await pressControl(user, 'Sort: Cost');
	await pressControl(user, 'Rating', 'radio');
	await pressControl(user, 'Filters');
	await pressControl(user, 'Leave out hospitals', 'switch');
	await pressControl(user, 'Show results');
	await findProviderCards();
	await pressControl(user, 'Bookmark');
	await restartApp(adapters);

	await pressControl(user, 'Bookmarks, 1 saved');
	await pressControl(user, /1 filter/);

	expect(await screen.findByRole('button', { name: 'Sort: Rating' })).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Filters · 1' })).toBeOnTheScreen();
});
