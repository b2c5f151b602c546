"""Loads and locks links."""

from uuid import UUID

from sqlalchemy import select

from forecost.extensions import db
from forecost.links.errors import LinkChangedError
from forecost.links.models import InsuranceLink
from forecost.users.models import User


def find_link(user_id: UUID) -> InsuranceLink | None:
    statement = select(InsuranceLink).where(InsuranceLink.user_id == user_id)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def lock_user(user_id: UUID) -> None:
    """Serialize changes to the user's link and benefits. Commit before calling an insurer."""
    statement = select(User.id).filter_by(id=user_id).with_for_update(key_share=True)
    if db.session.scalar(statement) is None:
        raise LinkChangedError


def lock_link(link: InsuranceLink) -> None:
    """Take the user's lock and reload `link`. Raise `LinkChangedError` if it no longer exists."""
    lock_user(link.user_id)
    if find_link(link.user_id) is not link:
        raise LinkChangedError
