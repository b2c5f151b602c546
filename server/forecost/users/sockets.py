"""Accepts the sockets of signed-in users."""

import logging

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError

from forecost.notifications.events import DisconnectingRedisManager
from forecost.settings import Settings
from forecost.task_queue import REDIS_TIMEOUT_OPTIONS
from forecost.tracebacks import format_redacted_traceback
from forecost.users.sessions import SessionExpiredError, load_session

# A client sends nothing but its session token.
MAXIMUM_MESSAGE_BYTES = 8192

logger = logging.getLogger(__name__)


def register_sockets(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="threading",
        # The timeouts bound publishing. redis-py does not apply them to a waiting subscriber.
        client_manager=DisconnectingRedisManager(
            settings.redis_url,
            channel=f"{settings.redis_prefix}:sockets",
            redis_options=REDIS_TIMEOUT_OPTIONS,
        ),
        # Disables the Origin check, which protects cookies; a socket authenticates with a token.
        # React Native sends the public https origin, which the check would refuse behind a proxy.
        cors_allowed_origins=[],
        logger=logger,
        max_http_buffer_size=MAXIMUM_MESSAGE_BYTES,
        transports=["websocket"],
    )
    socketio.on_event("connect", _authenticate_socket)
    socketio.on_error_default(_refuse_socket_after_error)


def _authenticate_socket(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = load_session(str(token))
    except SessionExpiredError as error:
        raise ConnectionRefusedError(error.code) from None
    join_room(str(session.user_id))
    join_room(str(session.id))


def _refuse_socket_after_error(error: BaseException) -> bool:
    logger.error("A socket was refused after an exception.\n%s", format_redacted_traceback(error))
    return False
