"""Revokes the grants that no link stores any more. An insurer's failure is retried, not raised."""

import logging
from uuid import UUID

from celery import shared_task

from forecost.clients.insurer_http import Deadline, InsurerUnavailableError
from forecost.clients.smart import Grant
from forecost.extensions import db
from forecost.links.encryption import decrypt_grant, hash_patient
from forecost.links.queries import find_link
from forecost.links.smart_clients import create_smart_client
from forecost.plans.models import Insurer
from forecost.task_queue import enqueue_task

FIRST_ATTEMPT_TIMEOUT_SECONDS = 2.5
RETRY_TIMEOUT_SECONDS = 15

logger = logging.getLogger(__name__)


def revoke_grant(user_id: UUID, insurer_id: str, encrypted_grant: bytes) -> None:
    """Call this after the commit. The user may already be deleted."""
    try:
        _send_revocation(user_id, insurer_id, encrypted_grant, FIRST_ATTEMPT_TIMEOUT_SECONDS)
    except InsurerUnavailableError as error:
        logger.warning("A revocation at insurer %s failed: %s.", insurer_id, error.cause)
        enqueue_task(retry_revocation, str(user_id), insurer_id, encrypted_grant.decode())


# The delays double from 1 minute up to 30 minutes: 23 hours in all.
@shared_task(
    autoretry_for=[InsurerUnavailableError],
    max_retries=50,
    retry_backoff=60,
    retry_backoff_max=1800,
    retry_jitter=False,
)
def retry_revocation(user_id: str, insurer_id: str, encrypted_grant: str) -> None:
    _send_revocation(UUID(user_id), insurer_id, encrypted_grant.encode(), RETRY_TIMEOUT_SECONDS)


def _send_revocation(
    user_id: UUID, insurer_id: str, encrypted_grant: bytes, timeout_seconds: float
) -> None:
    grant = decrypt_grant(encrypted_grant)
    if not _could_end_current_link(user_id, insurer_id, grant):
        insurer = db.session.get_one(Insurer, insurer_id)
        create_smart_client(insurer, Deadline(timeout_seconds)).revoke_grant(grant)


def _could_end_current_link(user_id: UUID, insurer_id: str, grant: Grant) -> bool:
    """RFC 7009 lets a revocation also end the tokens of the same patient's other logins."""
    link = find_link(user_id)
    if link is None or link.insurer_id != insurer_id:
        return False
    return not grant.patient or link.patient_hash == hash_patient(user_id, insurer_id, grant)
