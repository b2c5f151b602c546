"""Fixtures for tests that involve Redis, the bucket, the mail server or an outage."""

import socket
from uuid import uuid4

import pytest

from dev.fakes.smtp import serve_smtp
from dev.fakes.storage import create_storage_app
from dev.http_server import find_free_port, serve_in_thread
from dev.prepare import is_redis_available
from forecost.app import create_app
from forecost.extensions import db
from forecost.task_queue import REDIS_TIMEOUT_OPTIONS
from tests.support.links import link_member
from tests.support.providers import build_entry, build_price, create_reviews, load_network
from tests.support.search import KNEE_MRI
from tests.support.task_queue import TaskQueue


@pytest.fixture
def facility(app, network):
    """The network's one provider, which has reviews and charges $1,200 for a knee MRI."""
    facility = build_entry()
    with app.app_context():
        create_reviews(network.insurer_id, facility.npi, [5, 4])
        load_network(network, [facility], {(facility.npi, KNEE_MRI): build_price(1200)})
    return facility


@pytest.fixture
def login(client, facility):
    """Links `client` as the standard member, with cached benefits and one correction."""
    login = link_member(client)
    client.patch("/benefits", json={"coverageType": "self"})
    return login


@pytest.fixture
def build_app(app, settings):
    """Builds more applications on the same database. They share a Redis prefix of their own."""
    redis_prefix, built_apps = f"{settings.redis_prefix}:{uuid4().hex}", []

    def build_app(**overrides):
        built_apps.append(
            create_app(settings.model_copy(update={"redis_prefix": redis_prefix} | overrides))
        )
        return built_apps[-1]

    yield build_app
    for built_app in built_apps:
        with built_app.app_context():
            db.engine.dispose()
    app.extensions["celery"].set_current()
    app.extensions["celery"].set_default()


@pytest.fixture
def redis_timeout_seconds():
    """A busy machine can exceed the production timeout, which drops a task or an event."""
    return 30


@pytest.fixture
def require_redis(redis_timeout_seconds, monkeypatch):
    if not is_redis_available():
        pytest.skip("Redis is unavailable at REDIS_URL")
    for option in REDIS_TIMEOUT_OPTIONS:
        monkeypatch.setitem(REDIS_TIMEOUT_OPTIONS, option, redis_timeout_seconds)


@pytest.fixture
def task_queue(app, require_redis):
    task_queue = TaskQueue(app)
    task_queue.pop_tasks()
    return task_queue


@pytest.fixture(scope="session")
def storage_port():
    with serve_in_thread(create_storage_app()) as port:
        yield port


@pytest.fixture
def storage(settings, storage_port):
    settings.s3_endpoint_url = settings.s3_public_url = f"http://127.0.0.1:{storage_port}"


@pytest.fixture
def mailbox(settings):
    """The messages that the SMTP server has received."""
    messages = []
    settings.smtp_port = find_free_port()
    with serve_smtp(settings.smtp_port, messages.append):
        yield messages


@pytest.fixture(params=["down", "hanging"])
def unavailable_port(request, monkeypatch):
    """A loopback port that refuses connections, or that accepts them and never answers."""
    for client_name in ("geocoder", "smtp"):
        monkeypatch.setattr(f"forecost.clients.{client_name}.TIMEOUT_SECONDS", 0.2)
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        if request.param == "hanging":
            listener.listen()
        yield listener.getsockname()[1]
