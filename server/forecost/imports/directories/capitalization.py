"""Makes text that a directory stores in one letter case readable."""

import re
from functools import lru_cache

_WORD_PATTERN = re.compile(r"[^\W_]+(?:['’][^\W_]+)*")
# A word without a vowel is an acronym ("CVS", "LLC"), unless it abbreviates one word.
_ACRONYM_PATTERN = re.compile(r"[b-df-hj-np-tv-xz]+")
_ORDINAL_PATTERN = re.compile(r"\d+(st|nd|rd|th)")
_SURNAME_PREFIX_PATTERN = re.compile(r"(mc|[dlo]['’])(\w{2,}.*)")
_CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f\u200b\ufeff]")

_ABBREVIATIONS = frozenset(
    """bldg blvd cntr ctr dr fl flr ft grp hlth hts jr ln mt mtn ng pk pl plz rd rm spgs sq sr st
    svc svcs tpk trl""".split()  # noqa: SIM905
)
_ACRONYMS = frozenset(
    """asc ent er gi gyn hca ii iii iv mri ne nyc nyu ob obgyn pa po se uc ucla ucsf upmc us usa
    usc ut va ymca""".split()  # noqa: SIM905
)
_MINOR_WORDS = frozenset(["and", "at", "for", "in", "of", "on", "the"])


def clean_text(text: str) -> str:
    """Return `text` without control characters or repeated whitespace."""
    if not text.isprintable():
        text = _CONTROL_CHARACTER_PATTERN.sub(" ", text)
    return " ".join(text.split())


@lru_cache(maxsize=65_536)
def capitalize_text(text: str) -> str:
    """Convert all-uppercase or all-lowercase `text` to title case. Mixed case is kept."""
    text = clean_text(text)
    if text.isupper() or text.islower():
        return _WORD_PATTERN.sub(_replace_word, text.lower())
    return text


def _replace_word(match: re.Match[str]) -> str:
    is_inner_word = match.start() > 0 and match.end() < len(match.string)
    return match[0] if is_inner_word and match[0] in _MINOR_WORDS else _capitalize_word(match[0])


@lru_cache(maxsize=65_536)
def _capitalize_word(word: str) -> str:
    if word in _ACRONYMS or (_ACRONYM_PATTERN.fullmatch(word) and word not in _ABBREVIATIONS):
        return word.upper()
    if any(character.isdigit() for character in word):
        return word if _ORDINAL_PATTERN.fullmatch(word) else word.upper()
    if surname_match := _SURNAME_PREFIX_PATTERN.fullmatch(word):
        return surname_match[1].capitalize() + surname_match[2].capitalize()
    return word.capitalize()
