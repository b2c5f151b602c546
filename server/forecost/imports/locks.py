"""PostgreSQL advisory locks, which the server releases when the holding process dies."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select, text

from forecost.extensions import db

# The first key of every import lock, which separates them from other advisory locks.
_LOCK_NAMESPACE = 1001

_IS_LOCKED_QUERY = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
        WHERE datname = current_database() AND locktype = 'advisory'
            AND classid = :namespace AND objid = :status_id
    )
""")


@contextmanager
def try_import_lock(status_id: int) -> Iterator[bool]:
    """Yield whether the lock was acquired, without waiting for another holder."""
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        is_acquired = connection.scalar(
            select(func.pg_try_advisory_lock(_LOCK_NAMESPACE, status_id))
        )
        try:
            yield bool(is_acquired)
        finally:
            connection.execute(select(func.pg_advisory_unlock_all()))


def is_import_locked(status_id: int) -> bool:
    parameters = {"namespace": _LOCK_NAMESPACE, "status_id": status_id}
    return bool(db.session.scalar(_IS_LOCKED_QUERY, parameters))
