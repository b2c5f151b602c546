"""Builds the rows of the ZIP code and city tables from the `zipcodes` package.

Its coordinates come from GeoNames (https://www.geonames.org), under CC BY 4.0.
"""

from collections import defaultdict
from collections.abc import Iterator
from statistics import median, mode
from typing import Any

import zipcodes

from forecost.geocoding.parsing import build_city_key

Record = dict[str, Any]

# The source spells acronyms as words ("Nyc"), so they are not displayed.
_MAXIMUM_ACRONYM_LENGTH = 3


def read_postal_records() -> list[Record]:
    records: list[Record] = zipcodes.list_all()  # type: ignore[no-untyped-call]
    # Military and a few other ZIP codes have latitude 0 instead of a position.
    return [record for record in records if float(record["lat"])]


def build_zip_code_rows(records: list[Record]) -> list[Record]:
    return [
        {
            "code": record["zip_code"],
            "city": record["city"],
            "state": record["state"],
            "lat": float(record["lat"]),
            "lng": float(record["long"]),
        }
        for record in records
    ]


def build_city_rows(records: list[Record]) -> list[Record]:
    """Return one row per name and state. A city's own name takes precedence over an alias."""
    groups: dict[tuple[bool, str, str], list[Record]] = defaultdict(list)
    for record in records:
        for is_alias, typed_name, display_name in _list_names(record):
            key = (is_alias, build_city_key(typed_name), record["state"])
            groups[key].append({**record, "city": display_name})

    rows: dict[tuple[str, str], Record] = {}
    for (_, search_key, state), city_records in sorted(groups.items()):
        rows.setdefault((search_key, state), _build_city_row(search_key, state, city_records))
    return list(rows.values())


def _list_names(record: Record) -> Iterator[tuple[bool, str, str]]:
    """Yield (is alias, typed name, display name) for each city name of a ZIP code."""
    yield False, record["city"], record["city"]
    for name in record["acceptable_cities"] + record["unacceptable_cities"]:
        yield True, name, name if len(name) > _MAXIMUM_ACRONYM_LENGTH else record["city"]


def _build_city_row(search_key: str, state: str, records: list[Record]) -> Record:
    # ZIP codes of post office boxes and single organizations say little about where people live.
    street_records = [record for record in records if record["zip_code_type"] == "STANDARD"]
    return {
        "search_key": search_key,
        "state": state,
        "name": mode(record["city"] for record in records),
        "lat": round(median(float(record["lat"]) for record in street_records or records), 4),
        "lng": round(median(float(record["long"]) for record in street_records or records), 4),
        "zip_code_count": len(street_records),
    }
