"""Provider names as members read them."""

import re
from functools import lru_cache

from forecost.imports.directories.capitalization import capitalize_text

# fmt: off
_DOCTORATES = frozenset([
    "AUD", "DAOM", "DC", "DDS", "DMD", "DNP", "DO", "DPM", "DPT", "DRPH", "DSW", "EDD", "MBBCH",
    "MBBS", "MBCHB", "MD", "MEDICALDOCTOR", "ND", "OD", "OTD", "PHARMD", "PHD", "PSYD",
])
_FACILITY_ACRONYMS = frozenset([
    "asc", "ct", "ent", "er", "gi", "gyn", "hca", "mri", "nyc", "nyu", "ob", "obgyn", "pa", "uc",
    "ucla", "ucsf", "upmc", "us", "usa", "usc", "ut", "va",
])
# fmt: on
_GENERATIONAL_SUFFIXES = {"JR": "Jr.", "SR": "Sr.", "II": "II", "III": "III", "IV": "IV"}
# Longer text is a job title, such as "PHYSICIAN ASSISTANT", which the specialty already shows.
_MAXIMUM_CREDENTIAL_LENGTH = 9
_TRADE_NAME_SEPARATOR_PATTERN = re.compile(r"\sd[/.]?b[/.]?a[.:]?\s+(?=\S)", re.IGNORECASE)
_FULL_NAME_PATTERN = re.compile(r"\s*(dr\b\.?)?([^,]*),?(.*)", re.IGNORECASE | re.DOTALL)


def format_person_name(prefix: str, given: str, family: str, suffixes: str) -> str:
    """Return "Dr. Ana Ruiz" for a holder of a doctorate, and otherwise "Ana Ruiz, NP".

    `suffixes` is a comma-separated list of generational suffixes and credentials.
    """
    name = f"{capitalize_text(given)} {capitalize_text(family)}".strip()
    title, ending = _format_affixes(prefix, suffixes)
    return f"{title}{name}{ending}" if name else ""


def format_full_name(text: str, suffixes: str) -> str:
    """Format a name that is given as one text, such as "Ana Ruiz, MD"."""
    prefix, name, own_suffixes = _FULL_NAME_PATTERN.findall(text)[0]
    return format_person_name(prefix, "", name, f"{own_suffixes},{suffixes}")


def format_facility_name(text: str) -> str:
    """Return the readable name, or the trade name of "X, Inc. DBA Y"."""
    return capitalize_text(_TRADE_NAME_SEPARATOR_PATTERN.split(text)[-1], _FACILITY_ACRONYMS)


def is_doctorate(credential: str) -> bool:
    return credential.upper().replace(".", "") in _DOCTORATES


@lru_cache(maxsize=16_384)
def _format_affixes(prefix: str, suffixes: str) -> tuple[str, str]:
    items = suffixes.upper().replace(".", "").split(",")
    words = " ".join(items).replace("/", " ").split()
    generations = [_GENERATIONAL_SUFFIXES[word] for word in words if word in _GENERATIONAL_SUFFIXES]
    ending = f" {generations[0]}" if generations else ""
    credentials = [credential for item in items if (credential := _join_credential(item))]

    # Some directories give every clinician the prefix, so listed credentials take precedence.
    has_only_title = not credentials and prefix.strip(". ").upper() in ("DR", "DOCTOR")
    if has_only_title or any(map(is_doctorate, words + credentials)):
        return "Dr. ", ending
    if credentials and len(credentials[0]) <= _MAXIMUM_CREDENTIAL_LENGTH:
        return "", f"{ending}, {credentials[0]}"
    return "", ending


def _join_credential(text: str) -> str:
    """Return "PHD" for "PH D", and "NP" for "JR NP"."""
    return "".join(word for word in text.split() if word not in _GENERATIONAL_SUFFIXES)
