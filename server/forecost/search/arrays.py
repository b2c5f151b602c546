"""Reads whole result columns as numpy arrays.

An office visit can match 100,000 providers. Creating a Python object for each would take longer
than the search, so PostgreSQL concatenates each column's binary values into one `bytea`.
"""

from collections.abc import Sequence
from typing import Any

import numpy as np
import psycopg
from numpy.typing import NDArray
from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Dialect,
    Engine,
    Executable,
    LargeBinary,
    TypeDecorator,
    event,
    func,
)
from sqlalchemy.engine.default import DefaultExecutionContext

from forecost.extensions import db

IntegerArray = NDArray[np.int64]


class _PackedIntegers(TypeDecorator[IntegerArray]):
    impl = LargeBinary
    cache_ok = True

    def __init__(self, dtype: str) -> None:
        super().__init__()
        self.dtype = dtype

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> IntegerArray:
        return np.frombuffer(value or b"", self.dtype).astype(np.int64)


def aggregate_integers(column: ColumnElement[int]) -> ColumnElement[IntegerArray]:
    """Aggregate a column without nulls. The arrays of one result row share their order."""
    if isinstance(column.type, BigInteger):
        return func.string_agg(func.int8send(column), b"", type_=_PackedIntegers(">i8"))
    return func.string_agg(func.int4send(column), b"", type_=_PackedIntegers(">i4"))


def fetch_binary_rows(query: Executable, parameters: dict[str, object]) -> Sequence[Any]:
    """Execute `query` without the text protocol's hexadecimal encoding of `bytea` results."""
    return db.session.execute(query, parameters, execution_options={"binary_results": True}).all()


@event.listens_for(Engine, "do_execute")
def _select_result_format(
    cursor: psycopg.Cursor, _statement: str, _parameters: object, context: DefaultExecutionContext
) -> None:
    if context.execution_options.get("binary_results"):
        cursor.format = psycopg.pq.Format.BINARY
