"""Refreshes a link's tokens exactly once, because a refresh token may be single-use."""

from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from flask import current_app
from flask.ctx import AppContext
from sqlalchemy import func, select, update

from forecost.clients.insurer_http import Deadline
from forecost.clients.smart import Grant
from forecost.extensions import db
from forecost.links.encryption import decrypt_grant, encrypt_grant
from forecost.links.errors import LinkChangedError
from forecost.links.models import InsuranceLink
from forecost.links.revocation import revoke_grant
from forecost.links.smart_clients import create_smart_client

REFRESH_TIMEOUT_SECONDS = 30

# Each refresh holds a database connection, so few may run at once.
_executor = ThreadPoolExecutor(max_workers=4, thread_name_prefix="token-refresh")


def refresh_tokens(link_id: UUID, stale_grant: Grant, deadline: Deadline) -> Grant:
    """Return the grant that replaces `stale_grant`.

    The refresh continues in its thread after `deadline`. Abandoning it could lose the new
    refresh token after the insurer has invalidated the old one.
    """
    future = _executor.submit(_refresh_under_lock, current_app.app_context(), link_id, stale_grant)
    return deadline.wait_for_result(future)


def _refresh_under_lock(app_context: AppContext, link_id: UUID, stale_grant: Grant) -> Grant:
    with app_context:
        # A row lock would make every other change to the link wait for the insurer too.
        lock_key = func.hashtextextended(str(link_id), 0)
        db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
        link = db.session.get(InsuranceLink, link_id)
        if link is None:
            raise LinkChangedError
        stored_grant = decrypt_grant(link.encrypted_grant)
        if stored_grant != stale_grant:
            return stored_grant
        client = create_smart_client(link.insurer, Deadline(REFRESH_TIMEOUT_SECONDS))
        new_grant = client.refresh_grant(stored_grant)
        _save_grant(link, new_grant)
        return new_grant


def _save_grant(link: InsuranceLink, grant: Grant) -> None:
    updated_id = db.session.scalar(
        update(InsuranceLink)
        .filter_by(id=link.id)
        .values(encrypted_grant=encrypt_grant(grant), expires_at=grant.ends_at)
        .returning(InsuranceLink.id)
    )
    db.session.commit()
    if updated_id is None:
        revoke_grant(link.user_id, link.insurer_id, encrypt_grant(grant))
        raise LinkChangedError
