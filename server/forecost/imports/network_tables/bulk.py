"""Moves many rows into and out of PostgreSQL in constant memory."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from typing import Any, cast

import psycopg
from psycopg.sql import SQL, Identifier
from sqlalchemy import Column, Connection, Executable, MetaData, Table
from sqlalchemy.schema import CreateTable

BATCH_SIZE = 10_000


def create_temporary_table(connection: Connection, name: str, *columns: Column[Any]) -> Table:
    table = Table(name, MetaData(), *columns, prefixes=["TEMPORARY"], postgresql_on_commit="DROP")
    connection.execute(CreateTable(table))
    return table


def copy_rows(
    connection: Connection,
    table: Table,
    rows: Iterable[Sequence[object]],
    column_names: Sequence[str] = (),
) -> int:
    """Append and count `rows`. `column_names` orders their values, and defaults to all columns."""
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    columns = SQL(", ").join(map(Identifier, column_names or table.c.keys()))
    statement = SQL("COPY {} ({}) FROM STDIN").format(Identifier(table.name), columns)
    row_iterator = iter(rows)
    row_count = 0
    # `rows` can read from the same connection, which is impossible while a COPY is in progress.
    while batch := list(islice(row_iterator, BATCH_SIZE)):
        with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
            for row in batch:
                copy.write_row(row)
        row_count += len(batch)
    return row_count


def stream_rows(connection: Connection, query: Executable) -> Iterator[Any]:
    """Iterate over the rows of `query` through a server-side cursor."""
    return iter(connection.execute(query, execution_options={"yield_per": BATCH_SIZE}))
