"""Merges directory entries into one row per NPI and address."""

from collections.abc import Iterable, Iterator
from itertools import groupby
from operator import attrgetter, itemgetter
from typing import Any

from msgspec import msgpack
from sqlalchemy import BigInteger, Column, Connection, Executable, LargeBinary, Table, func, select

from forecost.catalog.taxonomy import get_specialties, is_hospital
from forecost.imports.network_tables.bulk import copy_rows, create_temporary_table, stream_rows
from forecost.imports.network_tables.merging import merge_entries
from forecost.plans.models import Network
from forecost.providers.identifiers import derive_provider_id
from forecost.providers.models import Review
from forecost.providers.names import extract_name_tokens
from forecost.providers.records import DirectoryEntry

_ENTRY_DECODER = msgpack.Decoder(DirectoryEntry)


def load_providers(
    connection: Connection, providers: Table, network: Network, entries: Iterable[DirectoryEntry]
) -> int:
    """Fill `providers` and return its row count."""
    entry_table = _store_entries(connection, entries)
    entry_rows = stream_rows(connection, _select_rated_entries(entry_table, network.insurer_id))
    get_column_values = itemgetter(*providers.c.keys())
    provider_rows = _build_provider_rows(entry_rows, network.id)
    return copy_rows(connection, providers, map(get_column_values, provider_rows))


def _store_entries(connection: Connection, entries: Iterable[DirectoryEntry]) -> Table:
    """Store `entries` for PostgreSQL to sort, since a national directory exceeds memory."""
    table = create_temporary_table(
        connection,
        "directory_entry",
        Column("provider_id", BigInteger),
        Column("npi", BigInteger),
        Column("entry_index", BigInteger),
        Column("entry", LargeBinary),
    )
    rows = (
        (derive_provider_id(entry), entry.npi, index, msgpack.encode(entry))
        for index, entry in enumerate(entries)
    )
    copy_rows(connection, table, rows)
    return table


def _select_rated_entries(entry_table: Table, insurer_id: str) -> Executable:
    ratings = (
        select(
            Review.npi,
            func.round(func.avg(Review.stars), 1).label("rating"),
            func.count().label("review_count"),
        )
        .filter_by(insurer_id=insurer_id)
        .group_by(Review.npi)
        .subquery()
    )
    return (
        select(*entry_table.c["provider_id", "entry"], *ratings.c["rating", "review_count"])
        .outerjoin_from(entry_table, ratings, ratings.c.npi == entry_table.c.npi)
        .order_by(entry_table.c.provider_id, entry_table.c.entry_index)
    )


def _build_provider_rows(entry_rows: Iterable[Any], network_id: int) -> Iterator[dict[str, object]]:
    groups = groupby(entry_rows, key=attrgetter("provider_id", "rating", "review_count"))
    for (provider_id, rating, review_count), rows in groups:
        entry = merge_entries([_ENTRY_DECODER.decode(row.entry) for row in rows])
        specialties = get_specialties(entry.taxonomy_codes)
        yield entry._asdict() | {
            "network_id": network_id,
            "provider_id": provider_id,
            "name_tokens": extract_name_tokens(entry.name),
            "taxonomy_codes": list(entry.taxonomy_codes),
            "specialty_codes": [specialty.code for specialty in specialties],
            "is_hospital": is_hospital(entry.taxonomy_codes),
            "languages": list(entry.languages),
            "rating": rating,
            "review_count": review_count or 0,
        }
