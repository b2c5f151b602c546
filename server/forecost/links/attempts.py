"""The single-use `state` and PKCE verifier of a login at an insurer."""

import hmac
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from forecost.errors import NotFoundError
from forecost.extensions import db
from forecost.links.errors import LinkFailedError
from forecost.links.models import LinkAttempt
from forecost.links.queries import lock_user
from forecost.links.schemas import LinkStatus

ATTEMPT_LIFETIME = timedelta(minutes=30)


def get_or_create_attempt(user_id: UUID, insurer_id: str) -> LinkAttempt:
    """Reuse a pending attempt, so that a repeated request starts no second one."""
    now = datetime.now(UTC)
    lock_user(user_id)
    db.session.execute(
        delete(LinkAttempt).where(LinkAttempt.user_id == user_id, LinkAttempt.expires_at <= now)
    )
    key = {"user_id": user_id, "insurer_id": insurer_id, "status": LinkStatus.PENDING}
    attempt = db.session.scalar(select(LinkAttempt).filter_by(**key)) or LinkAttempt(**key)
    attempt.expires_at = now + ATTEMPT_LIFETIME
    db.session.add(attempt)
    db.session.commit()
    return attempt


def consume_attempt(user_id: UUID, attempt_id: UUID, state: str) -> LinkAttempt:
    """Accept `state` once. The attempt's status is then error, until its link is stored."""
    lock_user(user_id)
    attempt = db.session.scalar(select(LinkAttempt).filter_by(id=attempt_id, user_id=user_id))
    if attempt is None:
        raise NotFoundError("link")
    if not hmac.compare_digest(attempt.state, state):
        raise LinkFailedError("state does not belong to this link.")
    if attempt.status is not LinkStatus.PENDING or attempt.expires_at <= datetime.now(UTC):
        raise LinkFailedError("state was already used or has expired.")
    attempt.status = LinkStatus.ERROR
    db.session.commit()
    return attempt
