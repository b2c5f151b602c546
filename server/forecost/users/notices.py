from uuid import UUID

from forecost.extensions import db
from forecost.notifications.notices import Notice, enqueue_notice
from forecost.users.models import User


def notify_user(user_id: UUID, notice: Notice) -> None:
    """Mail `notice` to the user, unless the account has been deleted in the meantime."""
    if user := db.session.get(User, user_id):
        enqueue_notice(user.email, notice)
