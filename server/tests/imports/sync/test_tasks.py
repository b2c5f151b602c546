import runpy

import pytest

from tests.support.insurers_file import build_network_table


@pytest.fixture
def run_scheduled_sync(app, monkeypatch):
    """Runs each task as it is published, and returns their names, arguments and queues."""
    monkeypatch.setattr("forecost.app.create_app", lambda: app)
    celery = runpy.run_module("forecost.worker")["celery"]
    celery.set_current()
    messages = []

    def run_task(name, args=(), _kwargs=None, **_options):
        queue = celery.amqp.Router().route({}, name)["queue"]
        messages.append((name.rpartition(".")[2], args, queue.name))
        celery.tasks[name](*args)

    def run_sync():
        run_task(celery.conf.beat_schedule["sync-insurers"]["task"])
        return messages

    monkeypatch.setattr(celery, "send_task", run_task)
    return run_sync


def test_scheduled_sync_imports_the_network(run_scheduled_sync, get_served_dollars):
    run_scheduled_sync()

    assert get_served_dollars() == [400]


def test_each_network_has_its_own_task_on_the_import_queue(run_scheduled_sync, configure_insurer):
    networks = [build_network_table(), build_network_table(id="hmo", plan_ids=["22222"])]
    configure_insurer(networks=networks)

    assert run_scheduled_sync() == [
        ("enqueue_insurer_syncs", (), "imports"),
        ("run_insurer_sync", ("larkspur",), "imports"),
        ("run_network_sync", ("larkspur", "ppo"), "imports"),
        ("run_network_sync", ("larkspur", "hmo"), "imports"),
    ]


def test_scheduled_sync_retires_an_unlisted_insurer(run_scheduled_sync, configure_insurer, client):
    run_scheduled_sync()
    configure_insurer(id="alder")

    run_scheduled_sync()

    assert [item["id"] for item in client.get("/insurers").json["items"]] == ["alder"]
