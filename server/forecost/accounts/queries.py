from uuid import UUID

from sqlalchemy import func, select

from forecost.accounts.models import DataExport
from forecost.extensions import db

# Longer than the timeout of an upload. It keeps a frozen worker from blocking requests.
LOCK_TIMEOUT = "4s"


def lock_export(user_id: UUID) -> DataExport | None:
    """Load the user's export. Hold its lock while writing or deleting its object."""
    db.session.execute(select(func.set_config("lock_timeout", LOCK_TIMEOUT, True)))
    return db.session.get(DataExport, user_id, with_for_update=True, populate_existing=True)
