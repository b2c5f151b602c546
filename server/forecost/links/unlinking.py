"""Removes links and revokes their grants. An insurer's failure is logged and never raised."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from forecost.clients.insurer_http import Deadline, InsurerUnavailableError
from forecost.clients.smart import Grant
from forecost.errors import NotFoundError
from forecost.extensions import db
from forecost.links.encryption import decrypt_grant, hash_patient
from forecost.links.models import InsuranceLink
from forecost.links.queries import find_link, lock_user
from forecost.links.smart_clients import create_smart_client
from forecost.notifications.events import Event, publish_event
from forecost.plans.models import Insurer

REVOCATION_TIMEOUT_SECONDS = 2.5

logger = logging.getLogger(__name__)


def remove_link(user_id: UUID) -> None:
    lock_user(user_id)
    link = find_link(user_id)
    if link is None:
        raise NotFoundError("link")
    db.session.delete(link)
    db.session.commit()
    publish_event(user_id, Event.LINK_CHANGED)
    revoke_grant(link)


def revoke_grant(link: InsuranceLink) -> None:
    """Revoke the tokens of `link`, which may already be deleted."""
    with _log_failed_revocation(link.insurer):
        _send_revocation(link.insurer, decrypt_grant(link.encrypted_grant))


def revoke_unused_grant(user_id: UUID, insurer: Insurer, grant: Grant) -> None:
    """Revoke a grant that no link stores, unless that could end the user's current link."""
    link = find_link(user_id)
    if link and link.insurer_id == insurer.id:
        is_same_patient = link.patient_hash == hash_patient(user_id, insurer.id, grant)
        if is_same_patient or not grant.patient:
            return
    with _log_failed_revocation(insurer):
        _send_revocation(insurer, grant)


def _send_revocation(insurer: Insurer, grant: Grant) -> None:
    create_smart_client(insurer, Deadline(REVOCATION_TIMEOUT_SECONDS)).revoke_grant(grant)


@contextmanager
def _log_failed_revocation(insurer: Insurer) -> Iterator[None]:
    try:
        yield
    except InsurerUnavailableError as error:
        logger.warning("A revocation at insurer %s failed: %s.", insurer.id, error.cause)
