"""Normalization that makes typed text comparable with stored text."""

import re

from anyascii import anyascii

_TOKEN_PATTERN = re.compile(r"[a-z0-9]+")


def tokenize_text(text: str) -> list[str]:
    """Return the lowercase ASCII words of `text`. "Núñez-O'Brien" gives nunez and obrien."""
    return _TOKEN_PATTERN.findall(anyascii(text).lower().replace("'", ""))


def normalize_text(text: str) -> str:
    """Return `text` without case, accents, punctuation or repeated whitespace."""
    return " ".join(tokenize_text(text))
