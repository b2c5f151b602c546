"""Deletes an account with all of its data, or deletes nothing."""

import logging
from http import HTTPStatus
from uuid import UUID

from forecost.accounts.queries import lock_export
from forecost.clients.storage import StorageUnavailableError, delete_object
from forecost.errors import ApiError
from forecost.extensions import db
from forecost.links.queries import find_link
from forecost.links.revocation import revoke_grant
from forecost.notifications.events import disconnect_sockets
from forecost.notifications.notices import ACCOUNT_DELETED, enqueue_notice
from forecost.users.models import User

logger = logging.getLogger(__name__)


def delete_user(user_id: UUID) -> None:
    """Succeed also when a concurrent request has already deleted the user."""
    user = db.session.get(User, user_id, with_for_update=True)
    if user is None:
        return
    link = find_link(user_id)
    _delete_export_object(user_id)
    # Every table of a member's data cascades from this row.
    db.session.delete(user)
    db.session.commit()
    if link:
        revoke_grant(user_id, link.insurer_id, link.encrypted_grant)
    disconnect_sockets(user_id)
    enqueue_notice(user.email, ACCOUNT_DELETED)


def _delete_export_object(user_id: UUID) -> None:
    export = lock_export(user_id)
    if export is None:
        return
    try:
        delete_object(export.object_key)
    except StorageUnavailableError as error:
        logger.error("An account was not deleted, because its export remains: %s", error)
        raise ApiError(
            HTTPStatus.SERVICE_UNAVAILABLE,
            "deletion_unavailable",
            "The account was not deleted, because file storage is unavailable.",
        ) from error
