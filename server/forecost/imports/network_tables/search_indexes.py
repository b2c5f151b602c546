"""Derives the search tables from the providers and prices."""

from functools import reduce
from typing import Any

import numpy as np
from sqlalchemy import (
    REAL,
    ColumnElement,
    Connection,
    FromClause,
    Integer,
    SelectBase,
    Table,
    func,
    select,
)

from forecost.imports.network_tables.partitions import StagingTables
from forecost.providers.tables import (
    BANDS_PER_DEGREE,
    PRICE_RECORD,
    PROVIDER_RECORD,
    name_index_table,
    name_token_table,
    price_index_table,
    price_table,
    provider_table,
    specialty_index_table,
)

_ENCODERS_BY_FIELD_TYPE = {">i8": func.int8send, ">i4": func.int4send, ">f4": func.float4send}


def load_search_indexes(connection: Connection, tables: StagingTables) -> None:
    providers = _select_providers(tables[provider_table])
    prices = tables[price_table]
    specialty_code = func.unnest(providers.c.specialty_codes).label("specialty_code")
    token = func.unnest(providers.c.name_tokens).label("token")
    position = providers.c["lat", "lng", "latitude_band", "longitude_band"]

    specialty_rows = select(providers, specialty_code)
    name_rows = select(providers, token)
    price_rows = select(prices, *position).where(prices.c.provider_id == providers.c.provider_id)

    _load_cells(connection, tables[specialty_index_table], specialty_rows, PROVIDER_RECORD)
    _load_cells(connection, tables[name_index_table], name_rows, PROVIDER_RECORD)
    _load_cells(connection, tables[price_index_table], price_rows, PRICE_RECORD)
    _load_name_tokens(connection, tables[name_token_table], tables[name_index_table])


def _select_providers(providers: Table) -> FromClause:
    """Add the search tables' derived columns, and give record fields their stored types."""
    derived_columns: dict[str, ColumnElement[Any]] = {
        "latitude_band": func.floor(providers.c.lat * BANDS_PER_DEGREE),
        "longitude_band": func.floor(providers.c.lng * BANDS_PER_DEGREE),
        "lat": providers.c.lat.cast(REAL),
        "lng": providers.c.lng.cast(REAL),
        "rating_tenths": func.coalesce(providers.c.rating * 10, 0).cast(Integer),
        "all_tokens": func.concat(" ", func.array_to_string(providers.c.name_tokens, " "), " "),
    }
    columns = {**providers.c, **derived_columns}
    return select(*(column.label(name) for name, column in columns.items())).subquery()


def _load_cells(
    connection: Connection, target: Table, rows: SelectBase, record_type: np.dtype[np.void]
) -> None:
    """Group `rows` by the key columns of `target`, and pack each group into `records`."""
    source = rows.subquery()
    keys = [source.c[column.name] for column in target.c if column.name != "records"]
    fields = [_ENCODERS_BY_FIELD_TYPE[code](source.c[name]) for name, code, *_ in record_type.descr]
    record = reduce(func.byteacat, fields)
    # In this order, the rows that one search reads are on adjacent pages.
    query = select(*keys, func.string_agg(record, b"")).group_by(*keys).order_by(*keys)
    connection.execute(target.insert().from_select([*(key.name for key in keys), "records"], query))


def _load_name_tokens(connection: Connection, target: Table, name_index: Table) -> None:
    query = select(name_index.c.token, name_index.c.network_id).distinct()
    connection.execute(target.insert().from_select(["token", "network_id"], query))
