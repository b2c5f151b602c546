import { splitByMatch } from '@/lib/search/highlight';

function bracketMatches(label, term) {
	const words = splitByMatch(label, term);
	return words.map(({ match, remainder }) => (match ? `[${match}]` : '') + remainder).join('');
}

test.each([
	['mr', 'Knee MRI, no contrast', 'Knee [MR]I, no contrast'],
	['mri knee', 'Knee MRI, no contrast', '[Knee] [MRI], no contrast'],
	['xray', 'Chest X-ray', 'Chest [X-ray]'],
	['nunez', 'Dr. Ana Núñez', 'Dr. Ana [Núñez]'],
	['obri', 'Dr. Sean O’Brien', 'Dr. Sean [O’Bri]en'],
	['rain', 'Brain MRI', 'Brain MRI'],
	['(*', 'CT (head)', 'CT (head)'],
])('"%s" highlights "%s" as "%s"', (term, label, expected) => {
	expect(bracketMatches(label, term)).toBe(expected);
});
