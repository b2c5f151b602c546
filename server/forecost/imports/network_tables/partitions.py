"""Creates staging tables and turns them into a network's partitions.

Every identifier in these statements consists of a table's name, an integer and a hex suffix.
"""

from secrets import token_hex
from time import sleep

from psycopg.errors import LockNotAvailable
from sqlalchemy import CheckConstraint, Column, Connection, Index, MetaData, Table, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.schema import CreateTable

from forecost.extensions import Model, db
from forecost.providers.locking import acquire_write_lock
from forecost.providers.tables import NETWORK_TABLES, build_partition_name

# New readers queue behind a waiting swap, so it yields to a slow reader and retries later.
LOCK_TIMEOUT_MILLISECONDS = 900
SWAP_RETRY_DELAY_SECONDS = 3
MAXIMUM_SWAP_ATTEMPTS = 300

# Maps each partitioned table to the table that will become its partition.
StagingTables = dict[Table, Table]


def create_staging_tables(connection: Connection, network_id: int) -> StagingTables:
    metadata = MetaData(naming_convention=Model.metadata.naming_convention)
    # Indexes keep their names after the swap, so the names must differ between imports.
    suffix = token_hex(4)
    staging_tables = {}
    for parent in NETWORK_TABLES:
        # CREATE TABLE ... LIKE would lock the parent, and so block other networks' swaps.
        staging_tables[parent] = Table(
            f"{build_partition_name(parent, network_id)}_{suffix}",
            metadata,
            *(Column(column.name, column.type, nullable=column.nullable) for column in parent.c),
            # With this constraint, ATTACH PARTITION does not scan the table.
            CheckConstraint(f"network_id = {network_id}", name="network_id"),
        )
        _create_table(connection, staging_tables[parent])
    return staging_tables


def index_staging_tables(connection: Connection, staging_tables: StagingTables) -> None:
    for parent, staging in staging_tables.items():
        for index in parent.indexes:
            Index(None, *(staging.c[column.name] for column in index.columns)).create(connection)
        connection.execute(text(f"ANALYZE {staging.name}"))


def swap_partitions(connection: Connection, staging_tables: StagingTables, network_id: int) -> None:
    """Replace the network's partitions. Readers wait until the caller commits."""
    connection.execute(text(f"SET LOCAL lock_timeout = {LOCK_TIMEOUT_MILLISECONDS}"))
    for attempt in range(1, MAXIMUM_SWAP_ATTEMPTS + 1):
        try:
            with connection.begin_nested():
                acquire_write_lock(connection)
                for parent, staging in staging_tables.items():
                    _replace_partition(connection, parent, staging, network_id)
            return
        except OperationalError as error:
            if not isinstance(error.orig, LockNotAvailable) or attempt == MAXIMUM_SWAP_ATTEMPTS:
                raise
            sleep(SWAP_RETRY_DELAY_SECONDS)


def vacuum_partitions(network_id: int) -> None:
    """Set the new rows' hint bits, which the first search of each page would otherwise write."""
    names = ", ".join(build_partition_name(table, network_id) for table in NETWORK_TABLES)
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"VACUUM (TRUNCATE false) {names}"))


def _create_table(connection: Connection, table: Table) -> None:
    connection.execute(CreateTable(table))
    if "records" in table.c:
        # EXTERNAL disables compression, which every search would have to undo.
        connection.execute(text(f"ALTER TABLE {table.name} ALTER records SET STORAGE EXTERNAL"))


def _replace_partition(
    connection: Connection, parent: Table, staging: Table, network_id: int
) -> None:
    name = build_partition_name(parent, network_id)
    connection.execute(text(f"DROP TABLE IF EXISTS {name}"))
    connection.execute(text(f"ALTER TABLE {staging.name} RENAME TO {name}"))
    connection.execute(
        text(f"ALTER TABLE {parent.name} ATTACH PARTITION {name} FOR VALUES IN ({network_id})")
    )
