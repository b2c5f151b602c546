"""Starts "Download my data" exports and reports their status."""

from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from uuid import UUID, uuid4

from sqlalchemy import update

from forecost.accounts.models import DataExport
from forecost.accounts.queries import lock_export
from forecost.accounts.schemas import ExportResponse, ExportStatus
from forecost.accounts.tasks import write_export
from forecost.clients.storage import create_download_url
from forecost.errors import ApiError, NotFoundError
from forecost.extensions import db
from forecost.links.queries import lock_user
from forecost.task_queue import enqueue_task

EXPORT_LIFETIME = timedelta(hours=24)
DOWNLOAD_URL_LIFETIME = timedelta(minutes=5)


def start_export(user_id: UUID) -> ExportResponse:
    """Fill the user's export with current data. A repeated request returns the same export."""
    export = _save_pending_export(user_id)
    if not enqueue_task(write_export, str(user_id)):
        db.session.execute(
            update(DataExport).filter_by(user_id=user_id).values(stored_status=ExportStatus.FAILED)
        )
        db.session.commit()
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE, "export_unavailable", "The task queue is unavailable."
        )
    return _build_export_response(export)


def load_export(user_id: UUID, export_id: UUID) -> ExportResponse:
    export = db.session.get(DataExport, user_id)
    if export is None or export.id != export_id or export.has_expired:
        raise NotFoundError("export")
    return _build_export_response(export)


def _save_pending_export(user_id: UUID) -> DataExport:
    lock_user(user_id)
    export = lock_export(user_id)
    if export is None:
        export = DataExport(user_id=user_id, id=uuid4())
    elif export.status is ExportStatus.FAILED or export.has_expired:
        # Failure and expiry are final for an id, so a client can stop polling it.
        export.id = uuid4()
    export.stored_status = ExportStatus.PENDING
    export.created_at = datetime.now(UTC)
    export.expires_at = export.created_at + EXPORT_LIFETIME
    db.session.add(export)
    db.session.commit()
    return export


def _build_export_response(export: DataExport) -> ExportResponse:
    is_ready = export.status is ExportStatus.READY
    return ExportResponse(
        id=export.id,
        status=export.status,
        url=create_download_url(export.object_key, DOWNLOAD_URL_LIFETIME) if is_ready else None,
        created_at=export.created_at,
        expires_at=export.expires_at,
    )
