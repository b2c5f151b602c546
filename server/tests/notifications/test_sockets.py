import time
from contextlib import ExitStack, closing

import pytest
from redis import Redis

from dev.http_server import serve_in_thread
from forecost.notifications.events import Event, publish_event
from tests.support.accounts import get_session_token, get_user_id
from tests.support.links import link_member
from tests.support.sessions import sign_in
from tests.support.sockets import (
    CONNECT_PACKET,
    DISCONNECT_PACKET,
    REFUSAL_PACKET,
    SocketClient,
    build_event_packet,
)
from tests.support.waiting import wait_until


@pytest.fixture
def api_app(build_app, require_redis):
    return build_app()


@pytest.fixture
def open_socket(build_app, require_redis):
    """Connects to a second application, which `api_app` reaches only through Redis."""
    socket_app = build_app()
    with serve_in_thread(socket_app) as port, ExitStack() as stack:

        def open_socket(auth, **options):
            socket = stack.enter_context(closing(SocketClient(port, auth, **options)))
            wait_for_subscriber(socket_app.config["SETTINGS"])
            return socket

        yield open_socket


def wait_for_subscriber(settings):
    """A process subscribes in the background, when its first socket connects."""
    with Redis.from_url(settings.redis_url) as redis:
        wait_until(lambda: redis.pubsub_channels(f"{settings.redis_prefix}:sockets"))


def build_auth(client):
    return {"token": get_session_token(client)}


def publish_export_ready(client):
    user_id = get_user_id(client)
    with client.application.app_context():
        publish_event(user_id, Event.EXPORT_READY)


def test_link_on_one_phone_reaches_the_other_without_data(api_app, open_socket, network):
    socket = open_socket(build_auth(sign_in(api_app, "subject-1")))

    link_member(sign_in(api_app, "subject-1"))

    assert socket.receive_packet() == build_event_packet("link_changed")


def test_event_of_another_user_is_not_delivered(api_app, open_socket, network):
    client = sign_in(api_app)
    socket = open_socket(build_auth(client))

    link_member(sign_in(api_app))
    publish_export_ready(client)

    assert socket.receive_packet() == build_event_packet("export_ready")


@pytest.mark.parametrize("auth", [{}, {"token": "not.a.token"}, {"token": 1}])
def test_socket_without_a_valid_token_is_refused(open_socket, auth):
    assert open_socket(auth).connect_reply == REFUSAL_PACKET


def test_revoked_token_is_refused(api_app, open_socket):
    client = sign_in(api_app)
    client.delete("/auth/session")

    assert open_socket(build_auth(client)).connect_reply == REFUSAL_PACKET


def test_origin_that_react_native_sends_through_a_proxy_is_accepted(api_app, open_socket):
    socket = open_socket(build_auth(sign_in(api_app)), origin="https://api.forecost.example")

    assert socket.connect_reply.startswith(CONNECT_PACKET)


def test_sign_out_disconnects_the_sessions_socket(api_app, open_socket):
    client = sign_in(api_app)
    socket = open_socket(build_auth(client))

    client.delete("/auth/session")

    assert socket.receive_packet() == DISCONNECT_PACKET


def test_sign_out_keeps_the_socket_of_another_session(api_app, open_socket):
    client = sign_in(api_app, "subject-1")
    socket = open_socket(build_auth(client))

    sign_in(api_app, "subject-1").delete("/auth/session")
    publish_export_ready(client)

    assert socket.receive_packet() == build_event_packet("export_ready")


def test_account_deletion_disconnects_every_socket_of_the_user(api_app, open_socket):
    sockets = [open_socket(build_auth(sign_in(api_app, "subject-1"))) for _ in range(2)]

    sign_in(api_app, "subject-1").delete("/account")

    assert [socket.receive_packet() for socket in sockets] == [DISCONNECT_PACKET] * 2


@pytest.mark.parametrize("redis_timeout_seconds", [1])
def test_idle_subscriber_does_not_time_out(api_app, open_socket, caplog, redis_timeout_seconds):
    open_socket(build_auth(sign_in(api_app)))

    time.sleep(3 * redis_timeout_seconds)

    assert "Cannot receive from redis" not in caplog.text
