"""Live updates to a user's open apps. An event carries no data; the app refetches.

Each socket is in two rooms, which are named by the ids of its user and its session.
"""

from enum import StrEnum, auto
from uuid import UUID

from flask import current_app
from socketio import RedisManager


class Event(StrEnum):
    LINK_CHANGED = auto()
    BENEFITS_CHANGED = auto()
    EXPORT_READY = auto()


class DisconnectingRedisManager(RedisManager):  # type: ignore[misc]
    """Disconnects the sockets of a closed room. Only the process that holds them can list them."""

    def basic_close_room(self, room: str, namespace: str) -> None:
        for socket_id, _ in self.get_participants(namespace, room):
            self.server.disconnect(socket_id, namespace, ignore_queue=True)


def publish_event(user_id: UUID, event: Event) -> None:
    """Send `event` to the sockets of `user_id`. Call it after the commit."""
    current_app.extensions["socketio"].emit(event.value, to=str(user_id))


def disconnect_sockets(user_or_session_id: UUID) -> None:
    """Disconnect the sockets of a user or of one session, in every process."""
    current_app.extensions["socketio"].close_room(str(user_or_session_id))
