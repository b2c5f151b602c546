"""Postal addresses in one spelling."""

import re
from collections.abc import Iterable
from functools import lru_cache
from typing import NamedTuple

from forecost.geocoding.states import STATE_CODES
from forecost.imports.directories.capitalization import capitalize_text
from forecost.imports.directories.fields import deduplicate_values
from forecost.text import normalize_text

ZIP_CODE_LENGTH = 5
_ZIP_PLUS_FOUR_LENGTH = 9
_STREET_ACRONYMS = frozenset(["ih", "ne", "po", "se", "us"])
_DIGITS_PATTERN = re.compile(r"[0-9]+")
_UNIT_PATTERN = re.compile(
    r"(,|\s#|\s(apt|bldg|building|fl|floor|rm|room|ste|suite|unit)\b).*", re.IGNORECASE
)
_STREET_NUMBER_PATTERN = re.compile(r"(?:^|, )(\d.*)")


class Address(NamedTuple):
    street: str
    city: str
    state: str
    zip_code: str


def normalize_address(lines: Iterable[str], city: str, state: str, zip_code: str | int) -> Address:
    street_lines = [capitalize_text(line, _STREET_ACRONYMS) for line in lines]
    return Address(
        street=", ".join(deduplicate_values(street_lines)),
        city=capitalize_text(city),
        state=_normalize_state(state),
        zip_code=_normalize_zip_code(str(zip_code)),
    )


def format_building_address(address: Address) -> str | None:
    """Return `address` without its suite, or None when it has no street number (a PO box)."""
    street_match = _STREET_NUMBER_PATTERN.search(address.street)
    if street_match is None:
        return None
    street = _UNIT_PATTERN.sub("", street_match[1])
    return f"{street}, {address.city}, {address.state} {address.zip_code}".strip()


@lru_cache(maxsize=1024)
def _normalize_state(text: str) -> str:
    name = normalize_text(text)
    return STATE_CODES.get(name) or name.replace(" ", "").upper()


@lru_cache(maxsize=65_536)
def _normalize_zip_code(text: str) -> str:
    """Return five digits, restoring the leading zeros that a numeric column drops."""
    digits_match = _DIGITS_PATTERN.search(text)
    if digits_match is None:
        return ""
    digits = digits_match[0]
    length = ZIP_CODE_LENGTH if len(digits) <= ZIP_CODE_LENGTH else _ZIP_PLUS_FOUR_LENGTH
    return digits.zfill(length)[:ZIP_CODE_LENGTH]
