function normalizeWord(word) {
	return word
		.normalize('NFD')
		.toLowerCase()
		.replace(/[^a-z0-9]/g, '');
}

function getMatchLength(word, termWords) {
	const prefixes = word.split('').map((_, index) => normalizeWord(word.slice(0, index + 1)));
	return Math.max(0, ...termWords.map((termWord) => prefixes.indexOf(termWord) + 1));
}

/**
 * Splits each word of `label` into the prefix that a word of `term` matches, and the remainder.
 * Case, accents and punctuation are ignored, as they are by the server.
 * @returns {{ match: string, remainder: string }[]}
 */
export function splitByMatch(label, term) {
	const termWords = term.split(/\s+/).map(normalizeWord).filter(Boolean);

	return label.match(/\S+\s*/g).map((word) => {
		const matchLength = getMatchLength(word, termWords);
		return { match: word.slice(0, matchLength), remainder: word.slice(matchLength) };
	});
}
