import pytest

from tests.support.links import link_member


@pytest.fixture
def login(client, monkeypatch):
    """Each of the insurer's four replies arrives within the timeout, but not all of them."""
    monkeypatch.setattr("dev.fakes.insurer.grants.SLOW_REPLY_SECONDS", 0.1)
    monkeypatch.setattr("forecost.links.backoff.REQUEST_TIMEOUT_SECONDS", 0.3)
    login = link_member(client)
    login.set_fault("slow")
    return login


def test_timeout_counts_all_pages_and_calls(client, login):
    benefits = client.get("/benefits").json

    assert (benefits["deductibleMet"], benefits["isStale"]) == (None, True)


def test_task_finishes_the_read(client, login, run_enqueued_tasks):
    client.get("/benefits")

    run_enqueued_tasks()

    benefits = client.get("/benefits").json
    assert (benefits["deductibleMet"], benefits["isStale"]) == ("1500.00", False)


@pytest.mark.parametrize(
    ("fault", "expected_events"),
    [("slow", ["benefits_changed"]), ("rejected", ["link_changed"]), ("outage", [])],
)
def test_task_publishes_its_result(
    client, login, run_enqueued_tasks, events, fault, expected_events
):
    client.get("/benefits")
    login.set_fault(fault)
    events.clear()

    run_enqueued_tasks()

    assert events == expected_events


def test_task_does_nothing_after_an_unlink(client, login, run_enqueued_tasks, events):
    client.get("/benefits")
    client.delete("/links/current")
    events.clear()

    run_enqueued_tasks()

    assert events == []
