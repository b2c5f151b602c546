"""Reads the search tables' packed records, for numpy to use without a Python object for each."""

from collections.abc import Sequence
from typing import Any

import numpy as np
import psycopg
from numpy.typing import NDArray
from sqlalchemy import Engine, Executable, event
from sqlalchemy.engine.default import DefaultExecutionContext

from forecost.extensions import db

IntegerArray = NDArray[np.int64]
RecordArray = NDArray[np.void]


def fetch_binary_rows(query: Executable, parameters: dict[str, object]) -> Sequence[Any]:
    """Execute `query` without the text protocol's hexadecimal encoding of `bytea` results."""
    return db.session.execute(query, parameters, execution_options={"binary_results": True}).all()


@event.listens_for(Engine, "do_execute")
def _select_result_format(
    cursor: psycopg.Cursor, _statement: str, _parameters: object, context: DefaultExecutionContext
) -> None:
    if context.execution_options.get("binary_results"):
        cursor.format = psycopg.pq.Format.BINARY
