"""Derives the search tables from the providers.

Rows are inserted in index order, so that a search reads adjacent pages.
"""

from sqlalchemy import Connection, Table, func

from forecost.imports.network_tables.bulk import insert_rows, select_columns
from forecost.imports.network_tables.partitions import StagingTables
from forecost.providers.tables import (
    name_index_table,
    name_token_table,
    provider_table,
    specialty_index_table,
)


def load_search_indexes(connection: Connection, staging_tables: StagingTables) -> None:
    providers, name_index = staging_tables[provider_table], staging_tables[name_index_table]
    _load_specialty_index(connection, staging_tables[specialty_index_table], providers)
    _load_name_index(connection, name_index, providers)
    _load_name_tokens(connection, staging_tables[name_token_table], name_index)


def _load_specialty_index(connection: Connection, target: Table, providers: Table) -> None:
    query = select_columns(
        target, providers, specialty_code=func.unnest(providers.c.specialty_codes).collate("C")
    )
    insert_rows(connection, target, query.order_by("specialty_code", "latitude_band", "lng"))


def _load_name_index(connection: Connection, target: Table, providers: Table) -> None:
    query = select_columns(
        target,
        providers,
        token=func.unnest(providers.c.name_tokens).collate("C"),
        all_tokens=func.concat(" ", func.array_to_string(providers.c.name_tokens, " "), " "),
    )
    insert_rows(connection, target, query.order_by("latitude_band", "token", "lng"))


def _load_name_tokens(connection: Connection, target: Table, name_index: Table) -> None:
    insert_rows(connection, target, select_columns(target, name_index).distinct())
