"""An in-memory inverted index that matches typed terms to catalog items, in any word order."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from rapidfuzz import fuzz, process
from rapidfuzz.distance import OSA

from forecost.text import normalize_text, tokenize_text

Item = TypeVar("Item")
Words = frozenset[str]

_STOP_WORDS = frozenset(
    {"an", "and", "cost", "for", "level", "levels", "my", "of", "on", "or", "price", "the", "to"}
)
_CANONICAL_SPELLINGS = {
    "cat scan": "ct scan",
    "dye": "contrast",
    "ecg": "ekg",
    "immunization": "vaccine",
    "orthopaedic": "orthopedic",
    "sonogram": "ultrasound",
    "vaccination": "vaccine",
    # Distinct from "without", so that "without contrast" does not match both kinds of scan.
    "with and without": "with dual",
    "without": "no",
    "x r": "xr",
}
_SPELLING_PATTERN = re.compile(rf"\b({'|'.join(_CANONICAL_SPELLINGS)})")
# In a shorter word, one edit too often gives another valid word.
_MIN_CORRECTABLE_LENGTH = 6
_MIN_NEAR_MATCH_SIMILARITY = 80


@dataclass(frozen=True)
class Entry(Generic[Item]):
    item: Item
    # Each name identifies the item on its own. The first is its label.
    names: Sequence[str]
    # Text whose words can accompany a name, but do not identify the item.
    context: Sequence[str]


class TermIndex(Generic[Item]):
    """Equally good matches are returned in the order of `entries`."""

    def __init__(self, entries: Sequence[Entry[Item]]) -> None:
        self._items = [entry.item for entry in entries]
        self._names = [[_extract_words(name) for name in entry.names] for entry in entries]
        self._postings: dict[str, set[int]] = {}
        for index, entry in enumerate(entries):
            text = " ".join([*entry.names, *entry.context])
            # The original spellings are indexed too, so that "cat sc" matches as it is typed.
            for word in _extract_words(text).union(tokenize_text(text)):
                self._postings.setdefault(word, set()).add(index)
        self._vocabulary = sorted(self._postings)

    def search(self, text: str) -> list[Item]:
        """Return the items in which every word of `text` starts a word, best first."""
        words = self._parse_query(text)
        indexes = _intersect(self._match_prefix(word) for word in words)
        ranked_indexes = sorted(indexes, key=lambda index: self._rank_match(index, words))
        return [self._items[index] for index in ranked_indexes]

    def resolve(self, text: str) -> Item | None:
        """Return the item that `text` names in full, with no word that is foreign to the item."""
        words = self._parse_query(text)
        candidates = [
            (-len(name), index)
            for index in _intersect(self._postings.get(word, set()) for word in words)
            for name in self._names[index]
            if name <= words
        ]
        if not candidates:
            return None
        _, longest_name_index = min(candidates)
        return self._items[longest_name_index]

    def search_approximately(self, text: str) -> list[Item]:
        """Return the items with a word similar to any word of `text`. Rare words weigh most."""
        scores: dict[int, float] = defaultdict(float)
        for word in sorted(_extract_words(text)):
            indexes = self._match_similar(word)
            for index in indexes:
                scores[index] += 1 / len(indexes)
        ranked_indexes = sorted(scores, key=lambda index: (-scores[index], index))
        return [self._items[index] for index in ranked_indexes]

    def _parse_query(self, text: str) -> Words:
        return _extract_words(" ".join(self._correct_typo(word) for word in tokenize_text(text)))

    def _correct_typo(self, word: str) -> str:
        if len(word) < _MIN_CORRECTABLE_LENGTH or self._match_prefix(word):
            return word
        candidates = self._list_typo_candidates(word)
        match = process.extractOne(word, candidates, scorer=OSA.distance, score_cutoff=1)
        return match[0] if match else word

    def _list_typo_candidates(self, word: str) -> list[str]:
        """A typo keeps the first letter ("dental" is not "mental"), and is never in a code."""
        return [other for other in self._vocabulary if other[0] == word[0] and other.isalpha()]

    def _match_prefix(self, prefix: str) -> set[int]:
        return self._merge_postings(word for word in self._vocabulary if word.startswith(prefix))

    def _match_similar(self, word: str) -> set[int]:
        if word in self._postings:
            return self._postings[word]
        candidates = self._list_typo_candidates(word)
        matches = process.extract(
            word, candidates, scorer=fuzz.ratio, score_cutoff=_MIN_NEAR_MATCH_SIMILARITY
        )
        return self._merge_postings(similar_word for similar_word, _, _ in matches)

    def _merge_postings(self, words: Iterable[str]) -> set[int]:
        return {index for word in words for index in self._postings[word]}

    def _rank_match(self, index: int, words: Words) -> tuple[bool, bool, int]:
        names = self._names[index]
        is_exact_name = words in names
        is_in_label = all(any(part.startswith(word) for part in names[0]) for word in words)
        return not is_exact_name, not is_in_label, index


def _extract_words(text: str) -> Words:
    """Return the significant words of `text`, singular and in their canonical spelling."""
    canonical_text = _SPELLING_PATTERN.sub(
        lambda match: _CANONICAL_SPELLINGS[match[0]], normalize_text(text)
    )
    return frozenset(
        _singularize(word) for word in canonical_text.split() if word not in _STOP_WORDS
    )


def _singularize(word: str) -> str:
    return word.removesuffix("s") if len(word) > 3 else word


def _intersect(index_sets: Iterable[set[int]]) -> set[int]:
    sets = list(index_sets)
    return set.intersection(*sets) if sets else set()
