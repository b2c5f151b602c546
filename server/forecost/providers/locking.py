"""Orders the locks of readers and imports.

Every transaction locks `provider` before any other network table. An import therefore cannot
deadlock with a reader, nor replace partitions between two queries of one reader's transaction.
"""

from sqlalchemy import Connection, text

from forecost.extensions import db


def acquire_read_lock() -> None:
    """Keep the network tables unchanged until the session's transaction ends."""
    db.session.execute(text("LOCK TABLE ONLY provider IN ACCESS SHARE MODE"))


def acquire_write_lock(connection: Connection) -> None:
    """Wait for current readers, and block new ones until the transaction of `connection` ends."""
    connection.execute(text("LOCK TABLE ONLY provider IN ACCESS EXCLUSIVE MODE"))
