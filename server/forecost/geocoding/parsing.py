"""Reads ZIP codes, cities and states as people type them."""

import re

from forecost.geocoding.states import STATE_CODES
from forecost.text import normalize_text, tokenize_text

_COUNTRY_PATTERN = re.compile(r" (us|usa|u s|u s a|united states( of america)?)$")
_ZIP_CODE_PATTERN = re.compile(r"(?<!\d)(\d{5})( ?\d{4})?$")
_ABBREVIATIONS = {
    "e": "east",
    "ft": "fort",
    "mt": "mount",
    "n": "north",
    "s": "south",
    "st": "saint",
    "ste": "sainte",
    "w": "west",
}


def split_zip_code(text: str) -> tuple[str, str | None]:
    """Return the normalized text before a trailing ZIP code, and that five-digit code."""
    normalized_text = _COUNTRY_PATTERN.sub("", normalize_text(text))
    match = _ZIP_CODE_PATTERN.search(normalized_text)
    if match is None:
        return normalized_text, None
    return normalized_text[: match.start()].strip(), match[1]


def build_city_key(name: str) -> str:
    """Return one key for "St. Louis" and "Saint Louis", or for "McKinney" and "Mc Kinney"."""
    return "".join(_ABBREVIATIONS.get(word, word) for word in tokenize_text(name))


def list_city_state_pairs(text: str) -> list[tuple[str, str]]:
    """Return each (city key, state code) that `text` can mean: "West Virginia" ends in two."""
    words = tokenize_text(text)
    return [
        (build_city_key(" ".join(words[:index])), state)
        for index in range(1, len(words))
        if (state := _find_state_code(words[index:]))
    ]


def _find_state_code(words: list[str]) -> str | None:
    code = "".join(words).upper()
    return code if code in STATE_CODES.values() else STATE_CODES.get(" ".join(words))
