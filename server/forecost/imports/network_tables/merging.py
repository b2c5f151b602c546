"""Directories repeat a provider once for each specialty, role or plan."""

from collections.abc import Iterable, Sequence
from datetime import date
from itertools import chain
from typing import TypeVar

from forecost.providers.records import DirectoryEntry

Value = TypeVar("Value")


def merge_entries(entries: Sequence[DirectoryEntry]) -> DirectoryEntry:
    """Combine the entries of one NPI and address. Where they conflict, the latest update wins."""
    if len(entries) == 1:
        return entries[0]
    latest_first = sorted(entries, key=lambda entry: entry.updated_on or date.min, reverse=True)
    best_positioned = min(latest_first, key=lambda entry: entry.is_position_approximate)
    return latest_first[0]._replace(
        taxonomy_codes=_concatenate_distinct(entry.taxonomy_codes for entry in entries),
        languages=_concatenate_distinct(entry.languages for entry in entries),
        lat=best_positioned.lat,
        lng=best_positioned.lng,
        is_position_approximate=best_positioned.is_position_approximate,
        phone=_find_first_known(entry.phone for entry in latest_first),
        gender=_find_first_known(entry.gender for entry in latest_first),
        accepts_new_patients=_find_first_known(
            entry.accepts_new_patients for entry in latest_first
        ),
    )


def _concatenate_distinct(groups: Iterable[tuple[str, ...]]) -> tuple[str, ...]:
    return tuple(dict.fromkeys(chain.from_iterable(groups)))


def _find_first_known(values: Iterable[Value | None]) -> Value | None:
    return next((value for value in values if value is not None), None)
