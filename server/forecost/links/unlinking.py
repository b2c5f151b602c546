from uuid import UUID

from forecost.errors import NotFoundError
from forecost.extensions import db
from forecost.links.queries import find_link, lock_user
from forecost.links.revocation import revoke_grant
from forecost.notifications.events import Event, publish_event


def remove_link(user_id: UUID) -> None:
    lock_user(user_id)
    link = find_link(user_id)
    if link is None:
        raise NotFoundError("link")
    db.session.delete(link)
    db.session.commit()
    publish_event(user_id, Event.LINK_CHANGED)
    revoke_grant(user_id, link.insurer_id, link.encrypted_grant)
