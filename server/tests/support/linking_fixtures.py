"""Fixtures that the tests of links and benefits share."""

import pytest

from forecost.extensions import socketio
from tests.support.plans import create_insurer, create_network, create_plan


@pytest.fixture(autouse=True)
def network(app, fakes_url):
    """Larkspur Health's network, with this year's standard plan."""
    with app.app_context():
        network = create_network(create_insurer(fakes_url))
        create_plan(network)
    return network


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
def events(monkeypatch):
    """The name of each published event."""
    names = []
    monkeypatch.setattr(socketio, "emit", lambda name, **_: names.append(name))
    return names
