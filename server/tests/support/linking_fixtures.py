"""Fixtures that the tests of links and benefits share."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import update

from dev.http_server import serve_in_thread
from forecost.extensions import db
from forecost.plans.models import Insurer
from tests.support.plans import create_plan
from tests.support.scripted_insurer import ScriptedInsurer
from tests.support.sessions import sign_in


@pytest.fixture
def client(app, network, time_machine):
    """A user who signs in on June 15, so that `time_machine.shift` stays within the plan year."""
    time_machine.move_to(datetime(datetime.now(UTC).year, 6, 15, 12, tzinfo=UTC))
    return sign_in(app)


@pytest.fixture
def add_plan(app, network):
    def add_plan(**fields):
        with app.app_context():
            return create_plan(network, **fields)

    return add_plan


@pytest.fixture(autouse=True)
def enqueued_tasks(monkeypatch):
    """Each (task, link_id) that a request has enqueued."""
    tasks = []
    monkeypatch.setattr("forecost.links.backoff.enqueue_task", lambda *call: tasks.append(call))
    return tasks


@pytest.fixture
def events(app, monkeypatch):
    """The name of each published event."""
    names = []
    monkeypatch.setattr(app.extensions["socketio"], "emit", lambda name, **_: names.append(name))
    return names


@pytest.fixture
def update_insurer(app, network):
    def update_insurer(**fields):
        with app.app_context():
            db.session.execute(update(Insurer).filter_by(id=network.insurer_id).values(fields))
            db.session.commit()

    return update_insurer


@pytest.fixture(scope="session")
def scripted_server():
    insurer = ScriptedInsurer()
    with serve_in_thread(insurer.app) as port:
        yield insurer, port


@pytest.fixture
def insurer(scripted_server, update_insurer):
    """A `ScriptedInsurer` that answers in place of the fake Larkspur Health."""
    insurer, port = scripted_server
    # Discovery is cached by base URL, so each test gets its own.
    insurer.reset_replies(f"http://127.0.0.1:{port}/{uuid4().hex}")
    update_insurer(fhir_base_url=insurer.base_url)
    return insurer


@pytest.fixture
def run_enqueued_tasks(app, enqueued_tasks):
    def run_enqueued_tasks():
        assert enqueued_tasks
        for task, link_id in enqueued_tasks:
            app.extensions["celery"].tasks[task.name](link_id)

    return run_enqueued_tasks
