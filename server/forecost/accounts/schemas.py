from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from forecost.api import ApiModel


class ExportStatus(StrEnum):
    PENDING = auto()
    READY = auto()
    FAILED = auto()


class ExportResponse(ApiModel):
    id: UUID
    status: ExportStatus
    url: str | None
    """A short-lived download URL, present when the export is ready."""
    created_at: datetime
    expires_at: datetime
