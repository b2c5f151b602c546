"""Provider ids. Bookmarks store them, so a change to this derivation breaks every bookmark."""

import re
from hashlib import blake2b

from forecost.providers.names import join_initials
from forecost.providers.records import DirectoryEntry
from forecost.text import tokenize_text

# 63 bits, which fit a signed bigint.
_ID_PATTERN = re.compile(r"[0-7][0-9a-f]{15}")
_ORDINAL_SUFFIX_PATTERN = re.compile(r"(?<=\d)(st|nd|rd|th)$")
# "Suite 200", "Ste 200" and "#200" are the same unit.
_UNIT_DESIGNATORS = frozenset({"apartment", "apt", "no", "rm", "room", "ste", "suite", "unit"})
# fmt: off
_ABBREVIATIONS = {
    "north": "n", "south": "s", "east": "e", "west": "w",
    "northeast": "ne", "northwest": "nw", "southeast": "se", "southwest": "sw",
    "first": "1", "second": "2", "third": "3", "fourth": "4", "fifth": "5",
    "sixth": "6", "seventh": "7", "eighth": "8", "ninth": "9", "tenth": "10", "one": "1",
    "av": "ave", "avenue": "ave", "boulevard": "blvd", "building": "bldg", "center": "ctr",
    "circle": "cir", "court": "ct", "cove": "cv", "crossing": "xing", "drive": "dr",
    "expressway": "expy", "expwy": "expy", "floor": "fl", "flr": "fl", "fort": "ft",
    "freeway": "fwy", "highway": "hwy", "interstate": "i", "lane": "ln", "mount": "mt",
    "parkway": "pkwy", "pky": "pkwy", "place": "pl", "plaza": "plz", "road": "rd",
    "route": "rte", "rt": "rte", "saint": "st", "square": "sq", "street": "st",
    "terrace": "ter", "trail": "trl", "turnpike": "tpke",
}
# fmt: on


def derive_provider_id(entry: DirectoryEntry) -> int:
    """Return a hash of the entry's NPI and address that ignores how the address is spelled."""
    # A ZIP code has one spelling, whereas a city can have several names.
    locality = entry.zip_code[:5] or f"{entry.city} {entry.state}"
    key = f"{entry.npi} {_normalize_address(f'{entry.street} {locality}')}"
    return int.from_bytes(blake2b(key.encode(), digest_size=8).digest()) >> 1


def format_provider_id(provider_id: int) -> str:
    return f"{provider_id:016x}"


def parse_provider_id(text: str) -> int | None:
    """Return the id that `format_provider_id` formats as `text`, or None if there is none."""
    return int(text, 16) if _ID_PATTERN.fullmatch(text) else None


def _normalize_address(address: str) -> str:
    return " ".join(
        _ABBREVIATIONS.get(word) or _ORDINAL_SUFFIX_PATTERN.sub("", word)
        for word in tokenize_text(join_initials(address))
        if word not in _UNIT_DESIGNATORS
    )
