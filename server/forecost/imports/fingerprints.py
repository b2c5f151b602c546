"""Fingerprints of everything that determines the result of an import."""

import hashlib
from collections.abc import Iterable
from functools import cache
from pathlib import Path

from forecost.clients.downloads import Downloader, Source

# A release that changes the catalog, an importer or the stored format needs a new import.
_PACKAGE_NAMES = ("catalog", "imports", "plans", "providers")
_FILE_SUFFIXES = (".csv", ".py", ".toml")


def calculate_fingerprint(
    downloader: Downloader, sources: Iterable[Source], parameters: object = None
) -> str | None:
    """Return None if a change in one of `sources` cannot be detected."""
    source_fingerprints = {source: downloader.get_fingerprint(source) for source in sources}
    if None in source_fingerprints.values():
        return None
    inputs = (source_fingerprints, parameters, calculate_code_digest())
    return hashlib.sha256(repr(inputs).encode()).hexdigest()


@cache
def calculate_code_digest() -> str:
    content_hash = hashlib.sha256()
    for package_name in _PACKAGE_NAMES:
        for path in sorted((Path(__file__).parents[1] / package_name).rglob("*")):
            if path.suffix in _FILE_SUFFIXES:
                content_hash.update(path.read_bytes())
    return content_hash.hexdigest()
