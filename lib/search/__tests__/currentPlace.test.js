import { findCurrentPlace } from '@/lib/search/currentPlace';
import { createFakeAdapters } from '@/tests/createFakeAdapters';

const createLocation = (status) => createFakeAdapters({ permission: { status } }).location;

test('the first use asks for permission', async () => {
	const location = createLocation('undetermined');
	location.requestPermission.mockResolvedValue({ status: 'granted' });

	expect(await findCurrentPlace(location)).toMatchObject({ label: 'Current location' });
});

test('after a denial it does not ask again by itself', async () => {
	const location = createLocation('denied');

	expect(await findCurrentPlace(location)).toBeNull();
	expect(location.requestPermission).not.toHaveBeenCalled();
});

test('a position that never arrives is a timeout', async () => {
	const location = createLocation('granted');
	location.getPosition.mockReturnValue(new Promise(() => {}));

	const outcome = findCurrentPlace(location).catch((error) => error.message);
	await jest.runAllTimersAsync();

	expect(await outcome).toBe('No position within 10000 ms.');
});
