"""Parses the provider fields that all directory formats share. An unusable value gives None."""

import re
from collections.abc import Iterable
from datetime import date
from functools import cache, lru_cache

import phonenumbers
from babel.core import Locale, get_global

from forecost.catalog.taxonomy import find_taxonomy_code
from forecost.imports.dates import detect_day_first, parse_date
from forecost.imports.directories.capitalization import capitalize_text
from forecost.providers.records import Gender

_NPI_PATTERN = re.compile(r"[1-9][0-9]{9}")
_GENDER_BY_TEXT = {
    "f": Gender.FEMALE,
    "female": Gender.FEMALE,
    "m": Gender.MALE,
    "male": Gender.MALE,
}
# Databases export an absent date as 1900-01-01 or 9999-12-31.
_PLAUSIBLE_UPDATE_YEARS = range(2001, 2100)
_LIST_SEPARATOR_PATTERN = re.compile(r"[,;|]")
_LANGUAGE_PLACEHOLDERS = frozenset(["", "n/a", "na", "none", "null", "other", "und", "unknown"])
_LANGUAGE_TAG_BY_ABBREVIATION = {"asl": "ase", "sgn-us": "ase"}


def parse_npi(value: str | int) -> int | None:
    text = str(value).strip()
    return int(text) if _NPI_PATTERN.fullmatch(text) else None


def parse_gender(text: str) -> Gender | None:
    return _GENDER_BY_TEXT.get(text.strip().lower())


@lru_cache(maxsize=16_384)
def parse_update_date(text: str) -> date | None:
    try:
        update_date = parse_date(text, detect_day_first([text]))
    except ValueError:
        return None
    return update_date if update_date.year in _PLAUSIBLE_UPDATE_YEARS else None


@lru_cache(maxsize=524_288)
def parse_phone(text: str) -> str | None:
    """Return a valid number in RFC 3966 format, without the scheme."""
    try:
        number = phonenumbers.parse(text, "US")
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    uri = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.RFC3966)
    return uri.removeprefix("tel:")


@lru_cache(maxsize=16_384)
def parse_languages(texts: tuple[str, ...]) -> tuple[str, ...]:
    """Return the English names for language tags ("es-MX"), names, or lists of either."""
    items = (item.strip() for text in texts for item in _LIST_SEPARATOR_PATTERN.split(text))
    return deduplicate_values(
        find_language_name(item) or capitalize_text(item)
        for item in items
        if item.lower() not in _LANGUAGE_PLACEHOLDERS
    )


def find_language_name(tag: str) -> str | None:
    standard_tag = _LANGUAGE_TAG_BY_ABBREVIATION.get(tag.lower(), tag.lower())
    return _get_language_names().get(standard_tag.replace("_", "-").partition("-")[0])


@lru_cache(maxsize=16_384)
def parse_specialties(texts: tuple[str, ...]) -> tuple[str, ...]:
    """Return the taxonomy codes for specialty names, or for lists of them."""
    return deduplicate_values(
        find_taxonomy_code(item)
        for text in texts
        # "Surgery, Plastic" is one specialty, so a text is split only when it matches none.
        for item in ([text] if find_taxonomy_code(text) else _LIST_SEPARATOR_PATTERN.split(text))
    )


def deduplicate_values(values: Iterable[str | None]) -> tuple[str, ...]:
    """Return the distinct non-empty `values` in their original order."""
    return tuple(dict.fromkeys(filter(None, values)))


@cache
def _get_language_names() -> dict[str, str]:
    """Return the English name of each ISO 639 code, including three-letter ones ("spa")."""
    names = dict(Locale("en").languages)
    aliases = get_global("language_aliases")
    return {alias: names[code] for alias, code in aliases.items() if code in names} | names
