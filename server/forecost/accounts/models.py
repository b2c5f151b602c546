from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from forecost.accounts.schemas import ExportStatus
from forecost.extensions import Model
from forecost.users.models import User

PENDING_TIMEOUT = timedelta(minutes=1)


class DataExport(Model):
    """A user's one export. The row exists for as long as its object can be in the bucket."""

    __tablename__ = "data_export"

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), primary_key=True)
    id: Mapped[UUID]
    stored_status: Mapped[ExportStatus]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]

    @property
    def status(self) -> ExportStatus:
        """An export that no worker has completed within `PENDING_TIMEOUT` has failed."""
        has_timed_out = datetime.now(UTC) - self.created_at > PENDING_TIMEOUT
        if self.stored_status is ExportStatus.PENDING and has_timed_out:
            return ExportStatus.FAILED
        return self.stored_status

    @property
    def has_expired(self) -> bool:
        return datetime.now(UTC) >= self.expires_at

    @property
    def object_key(self) -> str:
        return f"exports/{self.user_id}.json"
