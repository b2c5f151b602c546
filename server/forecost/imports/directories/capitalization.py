"""Makes text that a directory stores in one letter case readable."""

import re
from functools import lru_cache, partial

_WORD_PATTERN = re.compile(r"[^\W_]+(?:['’][^\W_]+)*")
# A Roman numeral, or a word without a vowel ("CVS", "LLC") that is not in _ABBREVIATIONS.
_ACRONYM_PATTERN = re.compile(r"ii|iii|iv|[b-df-hj-np-tv-xz]+")
_ORDINAL_PATTERN = re.compile(r"\d+(st|nd|rd|th)")
_SURNAME_PREFIX_PATTERN = re.compile(r"(mc|[dlo]['’])(\w{2,}.*)")
_CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f\u200b\ufeff]")

# fmt: off
_ABBREVIATIONS = frozenset([
    "bldg", "blvd", "cntr", "ct", "ctr", "dr", "fl", "flr", "ft", "grp", "hlth", "hts", "jr", "ln",
    "mt", "mtn", "ng", "pk", "pl", "plz", "rd", "rm", "sq", "sr", "st", "svcs", "tpk", "trl",
])
# fmt: on
_MINOR_WORDS = frozenset(["and", "at", "for", "in", "of", "on", "the"])


def clean_text(text: str) -> str:
    """Return `text` without control characters or repeated whitespace."""
    if not text.isprintable():
        text = _CONTROL_CHARACTER_PATTERN.sub(" ", text)
    return " ".join(text.split())


@lru_cache(maxsize=65_536)
def capitalize_text(text: str, acronyms: frozenset[str] = frozenset()) -> str:
    """Convert all-uppercase or all-lowercase `text` to title case. Mixed case is kept."""
    text = clean_text(text)
    if text.isupper() or text.islower():
        return _WORD_PATTERN.sub(partial(_replace_word, acronyms), text.lower())
    return text


def _replace_word(acronyms: frozenset[str], match: re.Match[str]) -> str:
    word = match[0]
    if word in acronyms:
        return word.upper()
    is_inner_word = match.start() > 0 and match.end() < len(match.string)
    return word if is_inner_word and word in _MINOR_WORDS else _capitalize_word(word)


@lru_cache(maxsize=65_536)
def _capitalize_word(word: str) -> str:
    if _ACRONYM_PATTERN.fullmatch(word) and word not in _ABBREVIATIONS:
        return word.upper()
    if any(character.isdigit() for character in word):
        return word if _ORDINAL_PATTERN.fullmatch(word) else word.upper()
    if surname_match := _SURNAME_PREFIX_PATTERN.fullmatch(word):
        return surname_match[1].capitalize() + surname_match[2].capitalize()
    return word.capitalize()
