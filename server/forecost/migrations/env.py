"""Alembic's entry point, which `flask db` runs in an application context."""

from alembic import context

from forecost.command_errors import report_command_errors
from forecost.extensions import db
from forecost.providers.tables import is_partition_name


def _is_migrated(name: str | None, object_type: str, _parent_names: object) -> bool:
    return not (object_type == "table" and name and is_partition_name(name))


with report_command_errors(), db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata, include_name=_is_migrated)
    with context.begin_transaction():
        context.run_migrations()
