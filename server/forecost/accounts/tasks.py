"""Writes exports to the bucket, and removes them when they expire."""

import logging
from datetime import UTC, datetime
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from forecost.accounts.export_document import build_export_document
from forecost.accounts.models import DataExport
from forecost.accounts.queries import lock_export
from forecost.accounts.schemas import ExportStatus
from forecost.clients.storage import StorageUnavailableError, delete_object, upload_json
from forecost.extensions import db
from forecost.notifications.events import Event, publish_event

EXPORT_FILE_NAME = "forecost-data.json"

logger = logging.getLogger(__name__)


@shared_task
def write_export(user_id: str) -> None:
    export = lock_export(UUID(user_id))
    if export is None or export.status is not ExportStatus.PENDING:
        return
    try:
        upload_json(export.object_key, build_export_document(export.user_id), EXPORT_FILE_NAME)
    except StorageUnavailableError as error:
        logger.error("An export was not stored: %s", error)
        export.stored_status = ExportStatus.FAILED
        db.session.commit()
        return
    export.stored_status = ExportStatus.READY
    db.session.commit()
    publish_event(export.user_id, Event.EXPORT_READY)


@shared_task
def delete_expired_exports() -> None:
    statement = select(DataExport.user_id).where(DataExport.expires_at <= datetime.now(UTC))
    try:
        for user_id in db.session.scalars(statement).all():
            _delete_expired_export(user_id)
    except StorageUnavailableError as error:
        logger.error("Expired exports remain until the next run: %s", error)


def _delete_expired_export(user_id: UUID) -> None:
    export = lock_export(user_id)
    # The user can have renewed the export before the lock was taken.
    if export and export.has_expired:
        delete_object(export.object_key)
        db.session.delete(export)
    db.session.commit()
