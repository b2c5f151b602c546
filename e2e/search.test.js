import { screen } from '@testing-library/react-native';

import { launchLinked, openRoute, restartApp } from '@/e2e/support/launchApp';
import { findProviderCards, searchFor } from '@/e2e/support/search';
import { pressControl } from '@/tests/pressControl';

test.each(['zz 50% & q=1 #2', 'zz/(q)?[x]+%41'])(
	'the term "%s" reaches Results unchanged',
	async (term) => {
		await launchLinked();

		await searchFor(term, 'Doctor');

		expect(await screen.findByText(`No match for “${term}”`)).toBeOnTheScreen();
	},
);

test('a provider without a price is last when sorting by cost', async () => {
	await launchLinked();

	await searchFor('MRI');

	expect((await findProviderCards()).at(-1)).toHaveTextContent(/Estimate unavailable/);
});

test('a group chip replaces the results with those of its service', async () => {
	await launchLinked();
	await searchFor('colonoscopy');
	await screen.findByText(/You pay \$0 at every provider/);

	await pressControl('Diagnostic');

	expect(await screen.findByText(/on the typical cost/)).toBeOnTheScreen();
});

test('a link to Results with invalid parameters opens Home', async () => {
	await launchLinked();

	openRoute('/results?term=MRI&radiusMiles=7');

	expect(await screen.findByText('Find care')).toBeOnTheScreen();
	expect(screen).toHavePathname('/');
});

test('a bookmarked search reopens with its sort and filters', async () => {
	const { adapters } = await launchLinked();
	await searchFor('knee MRI');
	await pressControl('Sort: Cost');
	await pressControl('Rating', 'radio');
	await pressControl('Filters');
	await pressControl('Leave out hospitals', 'switch');
	await pressControl('Show results');
	await findProviderCards();
	await pressControl('Bookmark');
	await restartApp(adapters);

	await pressControl('Bookmarks, 1 saved');
	await pressControl(/1 filter/);

	expect(await screen.findByRole('button', { name: 'Sort: Rating' })).toBeOnTheScreen();
	expect(screen.getByRole('button', { name: 'Filters · 1' })).toBeOnTheScreen();
});
