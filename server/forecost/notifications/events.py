"""Live updates to a user's open apps. An event carries no data; the app refetches."""

from enum import StrEnum, auto
from uuid import UUID

from forecost.extensions import socketio


class Event(StrEnum):
    LINK_CHANGED = auto()
    BENEFITS_CHANGED = auto()
    EXPORT_READY = auto()


def publish_event(user_id: UUID, event: Event) -> None:
    """Send `event` to the sockets of `user_id`. Call it after the commit."""
    socketio.emit(event.value, to=str(user_id))
