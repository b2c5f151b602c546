import os
from collections import Counter
from pathlib import Path

import hypothesis
import pytest

from dev.databases import create_temporary_database
from dev.fakes.app import create_fakes_app
from dev.http_server import serve_in_thread
from dev.settings import build_dev_settings, build_fakes_url
from forecost.app import create_app
from forecost.clients.host_policy import RETRY_POLICY
from forecost.extensions import db
from forecost.imports.directories.plan_net import paging
from tests.support.plans import create_insurer, create_network, create_plan
from tests.support.sessions import sign_in

pytest_plugins = ["tests.support.service_fixtures"]

# Every run tries the same examples, and a busy machine fails none of them.
hypothesis.settings.register_profile(
    "deterministic",
    deadline=None,
    derandomize=True,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")

# Loaded once, and never changed.
POSTAL_TABLE_NAMES = ("city", "zip_code")


@pytest.fixture(autouse=True)
def _disable_retry_delays(monkeypatch):
    monkeypatch.setattr(RETRY_POLICY, "backoff_factor", 0)
    monkeypatch.setattr(paging, "EMPTY_PAGE_RETRY_DELAYS_SECONDS", (0, 0))


@pytest.fixture(scope="session")
def public_samples():
    directory = os.environ.get("PUBLIC_SAMPLES_DIRECTORY")
    if not directory:
        pytest.skip("PUBLIC_SAMPLES_DIRECTORY is not set")
    return Path(directory)


@pytest.fixture(scope="session")
def fakes_port():
    with serve_in_thread(create_fakes_app()) as port:
        yield port


@pytest.fixture(scope="session")
def fakes_url(fakes_port):
    return build_fakes_url(fakes_port)


@pytest.fixture(scope="session")
def shared_app(fakes_port):
    with create_temporary_database() as database_url:
        app = create_app(build_dev_settings(database_url, fakes_port=fakes_port))
        app.testing = True
        with app.app_context():
            db.create_all()
        yield app


@pytest.fixture
def app(shared_app):
    """The application, with no users and no insurers."""
    yield shared_app
    with shared_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            if table.name not in POSTAL_TABLE_NAMES:
                db.session.execute(table.delete())
        db.session.commit()


@pytest.fixture
def app_context(app):
    """For tests that call the database directly. A request would share this context's session."""
    with app.app_context():
        yield


@pytest.fixture
def settings(app, monkeypatch):
    """A copy of the application's settings that a test may change."""
    copied_settings = app.config["SETTINGS"].model_copy()
    monkeypatch.setitem(app.config, "SETTINGS", copied_settings)
    return copied_settings


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def client(app):
    """The client of a new, signed-in user."""
    return sign_in(app)


@pytest.fixture
def network(app, fakes_url):
    """Larkspur Health's network, with this year's standard plan."""
    with app.app_context():
        network = create_network(create_insurer(fakes_url))
        create_plan(network)
    return network


@pytest.fixture
def discards():
    return Counter()
